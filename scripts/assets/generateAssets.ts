import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { LOGO_DRAWINGS } from '@/scripts/assets/logoDrawings';
import { MARKER_DRAWINGS } from '@/scripts/assets/markerDrawings';
import { createOfferSound } from '@/scripts/assets/offerSound';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets');
const MARKER_SCALES = [1, 2, 3];

function writeAsset(relativePath: string, content: Buffer): void {
  const filePath = path.join(OUTPUT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

function renderPng(svg: string, scale = 1): Buffer {
  return new Resvg(svg, { fitTo: { mode: 'zoom', value: scale }, font: { loadSystemFonts: false } })
    .render()
    .asPng();
}

for (const [fileName, svg] of Object.entries(LOGO_DRAWINGS)) writeAsset(fileName, renderPng(svg));

for (const [kind, svg] of Object.entries(MARKER_DRAWINGS)) {
  for (const scale of MARKER_SCALES) {
    writeAsset(`markers/${kind}${scale === 1 ? '' : `@${scale}x`}.png`, renderPng(svg, scale));
  }
}

writeAsset('sounds/offer.wav', createOfferSound());
