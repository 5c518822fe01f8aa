export const API_URL = process.env.EXPO_PUBLIC_API_URL || `http://${window.location.hostname}:3001`;
