/**
 * The shades of one status colour: `solid` for lines and icons, `text` on `tint` for words.
 * @typedef {{ solid: string, tint: string, text: string, onSolid: string }} Tone
 */

const WHITE = '#FFFFFF';
const INK = '#1D1B2A';

const SHARED_COLOURS = { navy: '#2F276A', onNavy: WHITE, location: '#0A84FF', backdrop: '#0F0D1E8C' };

export const LIGHT_THEME = {
  isDark: false,
  colours: {
    ...SHARED_COLOURS,
    brand: '#512DA8',
    onBrand: WHITE,
    tint: '#EFEBF8',
    title: '#2F276A',
    background: '#F7F6FA',
    surface: WHITE,
    field: '#F0F0F4',
    divider: '#E2E2E6',
    text: INK,
    secondary: '#666474',
    destructive: '#C62828',
    switchTrack: '#8E8E98',
    notice: '#2F276A',
    tabBar: '#EAE5F7F2',
    accent: '#512DA8',
  },
  tones: {
    green: { solid: '#12924F', tint: '#E2F4EA', text: '#0B6B39', onSolid: WHITE },
    amber: { solid: '#F29D0B', tint: '#FDF0D7', text: '#855200', onSolid: INK },
    red: { solid: '#E53935', tint: '#FDEAEA', text: '#B71C1C', onSolid: WHITE },
    purple: { solid: '#A43BD4', tint: '#F5E9FB', text: '#7B1FA2', onSolid: WHITE },
    blue: { solid: '#1976D2', tint: '#E4F0FB', text: '#0F5BA8', onSolid: WHITE },
    grey: { solid: '#8E8E98', tint: '#F0F0F4', text: '#4A4858', onSolid: WHITE },
  },
  coverage: { high: '#2F276A', medium: '#8466D0', low: '#D0C4EC', none: '#E6E5EC' },
  map: {
    land: '#F1F0F5',
    building: '#E6E5ED',
    road: WHITE,
    park: '#DCEDDE',
    water: '#D3E2F2',
    label: '#666474',
  },
};

export const DARK_THEME = {
  isDark: true,
  colours: {
    ...SHARED_COLOURS,
    brand: '#B9A2F5',
    onBrand: '#1E1545',
    tint: '#37315A',
    title: '#F3F2F8',
    background: '#191824',
    surface: '#262438',
    field: '#322F47',
    divider: '#3D3A54',
    text: '#F3F2F8',
    secondary: '#A7A5B8',
    destructive: '#FF8A85',
    switchTrack: '#77748C',
    notice: '#4A3E96',
    tabBar: '#322A54F2',
    accent: '#6B4FD0',
  },
  tones: {
    green: { ...LIGHT_THEME.tones.green, tint: '#173A2D', text: '#6FDCA0' },
    amber: { ...LIGHT_THEME.tones.amber, tint: '#42331C', text: '#FFC866' },
    red: { ...LIGHT_THEME.tones.red, tint: '#472430', text: '#FF9E9A' },
    purple: { ...LIGHT_THEME.tones.purple, tint: '#3D2655', text: '#DFAAF7' },
    blue: { ...LIGHT_THEME.tones.blue, tint: '#1D3354', text: '#8EC5FA' },
    grey: { ...LIGHT_THEME.tones.grey, tint: '#34324A', text: '#DAD8E6' },
  },
  coverage: { high: '#D5C7FB', medium: '#9678E6', low: '#5E4E9C', none: '#3D3A54' },
  map: {
    land: '#191824',
    building: '#211F30',
    road: '#312E45',
    park: '#172A22',
    water: '#16233A',
    label: '#A7A5B8',
  },
};
