// Draws the app icons and splash images in assets/images.
const { chromium } = require('@playwright/test');
const path = require('node:path');
const { findChromium } = require('./findChromium');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/images');
const IMAGE_SIZE = 1024;
/** Keeps the mark inside the 66/108 safe zone of an Android adaptive icon. */
const ADAPTIVE_SCALE = 0.68;

const BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="#0B4535"/><stop offset="1" stop-color="#06140F"/>
  </linearGradient>
  <rect width="96" height="96" fill="url(#background)"/>`;

/** Returns the SVG elements of a mask under the two scoring lamps. */
function drawMark({ mask = '#FAFAF7', leftLamp = '#FF4D58', rightLamp = '#2EDB6E', scale = 1 }) {
  return `
    <g transform="translate(48 48) scale(${scale}) translate(-48 -49)">
      <rect x="25" y="15" width="21" height="6" rx="3" fill="${leftLamp}"/>
      <rect x="50" y="15" width="21" height="6" rx="3" fill="${rightLamp}"/>
      <g transform="translate(15.6 22.5) scale(1.35)" fill="none" stroke="${mask}"
         stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round">
        <path d="M24 4c-7.5 0-12 5.5-12 14 0 9.5 5 17 12 17s12-7.5 12-17c0-8.5-4.5-14-12-14z"/>
        <path fill="${mask}" d="M13.8 33.5L12 39c3 3 7.5 5 12 5s9-2 12-5l-1.8-5.5
          c-2.7 3.4-6.2 5.2-10.2 5.2s-7.5-1.8-10.2-5.2z"/>
        <path stroke-width=".8" d="M24 4v31M19 5c-2 8-2 20 .5 29M29 5c2 8 2 20-.5 29
          M13 12h22M12 18h24M13 24h22M16 30h16"/>
      </g>
    </g>`;
}

const IMAGES = {
  icon: BACKGROUND + drawMark({}),
  'adaptive-background': BACKGROUND,
  'adaptive-foreground': drawMark({ scale: ADAPTIVE_SCALE }),
  'adaptive-monochrome': drawMark({
    mask: '#FFF',
    leftLamp: '#FFF',
    rightLamp: '#FFF',
    scale: ADAPTIVE_SCALE,
  }),
  'splash-light': drawMark({ mask: '#047857', leftLamp: '#E5303C', rightLamp: '#17B252' }),
  'splash-dark': drawMark({}),
};

async function generateImages() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [name, elements] of Object.entries(IMAGES)) {
    await page.setContent(
      `<svg viewBox="0 0 96 96" style="position:fixed;inset:0">${elements}</svg>`,
    );
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

generateImages();
