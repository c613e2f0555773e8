// Renders the icons, the splash image and the wordmark from frontend/assets/source/mark.svg.

import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { colors } from '@ringbook/phone/theme/tokens';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../frontend/assets');
const FONT_PATH = require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
const ICON_PIXEL_WIDTH = 1024;
const markSvg = readFileSync(path.join(ASSETS_DIRECTORY, 'source/mark.svg'), 'utf8');

/** Centres the mark in a 100-unit square. */
function drawMark(size: number): string {
  const offset = (100 - size) / 2;
  return markSvg.replace(
    '<svg ',
    `<svg overflow="visible" x="${offset}" y="${offset}" width="${size}" height="${size}" `,
  );
}

function drawIcon(cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="${colors.accent}"/>${drawMark(70)}`;
}

function createRenderer(content: string, viewBoxWidth: number): Resvg {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${viewBoxWidth} 100">${content}</svg>`;
  return new Resvg(svg, {
    fitTo: { mode: 'width', value: ICON_PIXEL_WIDTH },
    font: { fontFiles: [FONT_PATH], loadSystemFonts: false },
  });
}

function writePng(fileName: string, content: string): void {
  writeFileSync(path.join(ASSETS_DIRECTORY, fileName), createRenderer(content, 100).render().asPng());
}

const nameText = `<text x="124" y="75" font-family="Inter" font-weight="700" font-size="70" letter-spacing="-1.5" fill="${colors.text}">Ringbook</text>`;

writePng('icon.png', drawIcon(0));
// Android may mask an adaptive icon to its central 61%.
writePng('adaptive-icon.png', drawMark(52));
writePng('splash-icon.png', drawIcon(50));

// Text becomes paths. JSON puts the drawing in the bundle, where react-native-svg can read it.
const wordmarkXml = createRenderer(drawIcon(50) + nameText, 440).toString();
writeFileSync(
  path.join(ASSETS_DIRECTORY, 'wordmark.json'),
  `${JSON.stringify({ xml: wordmarkXml }, null, 2)}\n`,
);
