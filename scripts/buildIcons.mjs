// Renders assets/images/*.png from assets/logo.svg.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from './findChromium.mjs';

const ASSETS_DIRECTORY = path.resolve(import.meta.dirname, '../assets');

const FULL_BLEED_DISC_CSS = '#disc { r: 100px }';
const HIDDEN_DISC_CSS = '#disc { display: none }';
// Android reads only the alpha channel of monochrome and notification icons.
const SILHOUETTE_CSS = `${HIDDEN_DISC_CSS} #kerb { fill: white }`;
// A launcher shows the central 72 dp of a 108 dp adaptive icon layer.
const ADAPTIVE_ICON_SCALE = 72 / 108;

/** `scale` is the disc's diameter as a fraction of `sizePx`. */
const IMAGES = [
  { fileName: 'logo.png', sizePx: 288 },
  { fileName: 'splash.png', sizePx: 1024 },
  { fileName: 'icon.png', sizePx: 1024, css: FULL_BLEED_DISC_CSS, scale: 1.15 },
  { fileName: 'adaptive-icon.png', sizePx: 1024, css: HIDDEN_DISC_CSS, scale: ADAPTIVE_ICON_SCALE },
  { fileName: 'monochrome-icon.png', sizePx: 1024, css: SILHOUETTE_CSS, scale: ADAPTIVE_ICON_SCALE },
  { fileName: 'notification-icon.png', sizePx: 96, css: SILHOUETTE_CSS, scale: 1.6 },
];

async function renderImage(page, logoSvg, { fileName, sizePx, css = '', scale = 1 }) {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`<style>svg { position: fixed; inset: 0; scale: ${scale} } ${css}</style>${logoSvg}`);
  // Chromium omits the alpha channel of a fully opaque image, which the App Store requires of icon.png.
  await page.screenshot({ path: path.join(ASSETS_DIRECTORY, 'images', fileName), omitBackground: true });
  console.log(`Wrote assets/images/${fileName}`);
}

const logoSvg = await readFile(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await renderImage(page, logoSvg, image);
  }
} finally {
  await browser.close();
}
