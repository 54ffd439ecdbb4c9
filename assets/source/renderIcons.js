// Renders the PNG files in assets/ from the SVG layers in this directory.
// Set CHROMIUM_PATH to use an installed browser instead of Playwright's.
const { readFileSync } = require('node:fs');
const path = require('node:path');

const { chromium } = require('@playwright/test');

const PIPE_LAYERS = ['pipe-body', 'pipe-face'];
const FULL_BLEED_TRANSFORM = 'translate(-4.5%, 4.5%) scale(1.08)';
// Keeps the pipe face inside the adaptive icon's safe zone, a 66 dp circle on a 108 dp canvas.
const ADAPTIVE_TRANSFORM = 'translate(-2.2%, 2.2%) scale(0.7)';
const FACE_ONLY_TRANSFORM = 'scale(1.58)';

const ICONS = [
  { name: 'icon', hasBackground: true, layers: PIPE_LAYERS, transform: FULL_BLEED_TRANSFORM },
  { name: 'icon-dark', layers: PIPE_LAYERS, transform: FULL_BLEED_TRANSFORM },
  { name: 'adaptive-background', hasBackground: true, layers: [] },
  { name: 'adaptive-foreground', layers: PIPE_LAYERS, transform: ADAPTIVE_TRANSFORM },
  { name: 'adaptive-monochrome', layers: ['monochrome'], transform: 'scale(0.72)' },
  { name: 'splash', layers: ['pipe-face'], transform: FACE_ONLY_TRANSFORM },
  { name: 'favicon', layers: ['pipe-face'], transform: FACE_ONLY_TRANSFORM, sizePx: 96 },
];

function readLayer(name) {
  return readFileSync(path.join(__dirname, `${name}.svg`), 'utf8');
}

function buildIconHtml({ hasBackground, layers, transform = 'none' }) {
  return `
    <style>
      html { overflow: hidden }
      svg, div { position: fixed; inset: 0; overflow: visible }
    </style>
    ${hasBackground ? readLayer('background') : ''}
    <div style="transform: ${transform}">${layers.map(readLayer).join('')}</div>`;
}

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const page = await browser.newPage();
  for (const icon of ICONS) {
    const { name, hasBackground, sizePx = 1024 } = icon;
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(buildIconHtml(icon));
    await page.screenshot({
      path: path.join(__dirname, '..', `${name}.png`),
      omitBackground: !hasBackground,
    });
  }
  await browser.close();
}

renderIcons();
