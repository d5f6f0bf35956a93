import { readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { fromRoot } from '../dev/stack/paths';

const sky = '<use href="#sky" />';
const roundSky = '<circle r="512" fill="url(#night)" />';
const moon = (scale: number) => `<use href="#moon" transform="scale(${scale})" />`;

// Android crops adaptive icons and the splash to a circle about two thirds as wide as the picture.
const PICTURES = [
  { name: 'icon', pixels: 1024, layers: [sky, moon(1)] },
  { name: 'adaptive-background', pixels: 432, layers: [sky] },
  { name: 'adaptive-foreground', pixels: 432, layers: [moon(0.66)] },
  { name: 'splash', pixels: 1024, layers: [moon(1.15)] },
  { name: 'favicon', pixels: 96, layers: [roundSky, moon(1)] },
];

const logoParts = readFileSync(fromRoot('app/assets/logo.svg'), 'utf8').replace(
  /<\/?svg.*?>/gs,
  '',
);

for (const { name, pixels, layers } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">
    <defs>${logoParts}</defs>${layers.join('')}
  </svg>`;
  const picture = new Resvg(svg, { fitTo: { mode: 'width', value: pixels } }).render();
  writeFileSync(fromRoot('app/assets', `${name}.png`), picture.asPng());
}
