/**
 * Builds a quiet Google map style, so that the parking colours are the only strong ones.
 * @param {typeof import('./colours').LIGHT_THEME['map']} palette
 * @returns {import('react-native-maps').MapStyleElement[]}
 */
export function createMapStyle(palette) {
  const hidden = [{ visibility: 'off' }];
  return [
    { elementType: 'geometry', stylers: [{ color: palette.land }] },
    { elementType: 'labels.icon', stylers: hidden },
    { elementType: 'labels.text.fill', stylers: [{ color: palette.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: palette.land }] },
    { featureType: 'administrative', elementType: 'geometry', stylers: hidden },
    { featureType: 'administrative.land_parcel', stylers: hidden },
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{ color: palette.building }],
    },
    { featureType: 'poi', elementType: 'labels', stylers: hidden },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: palette.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: palette.road }] },
    { featureType: 'transit.line', elementType: 'geometry', stylers: [{ color: palette.building }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.water }] },
  ];
}
