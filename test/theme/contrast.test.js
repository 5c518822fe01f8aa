import { DARK_THEME, LIGHT_THEME } from '../../src/theme/colours';

const WCAG_AA_TEXT_CONTRAST = 4.5;

function getLuminance(hexColour) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColour.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colourPair) {
  const luminances = colourPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextColourPairs({ colours, tones }) {
  const foregrounds = [colours.text, colours.secondary, colours.title, colours.brand, colours.destructive];
  const backgrounds = [colours.background, colours.surface, colours.field, colours.tint, colours.tabBar];
  return [
    ...foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background])),
    ...Object.values(tones).flatMap((tone) => [
      [tone.text, tone.tint],
      [colours.text, tone.tint],
    ]),
    [colours.onBrand, colours.brand],
    [colours.onNavy, colours.notice],
  ];
}

test.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('every text colour of the %s theme meets WCAG AA on its backgrounds', (_name, theme) => {
  const failingPairs = listTextColourPairs(theme).filter((pair) => getContrast(pair) < WCAG_AA_TEXT_CONTRAST);

  expect(failingPairs).toEqual([]);
});
