import { range } from 'es-toolkit';
import sharp from 'sharp';
import { getRandomFraction } from '../determinism.ts';

const COVER_WIDTH_PX = 1152;
const COVER_HEIGHT_PX = 648;

// Motifs are drawn in a 160 × 90 box.

const palettes = {
  ocean: { dark: '#071a45', medium: '#1463f3', light: '#7ee0ff', accent: '#ffd166' },
  amber: { dark: '#3a1407', medium: '#d9640c', light: '#ffd27d', accent: '#fff6e0' },
  forest: { dark: '#04271f', medium: '#12875f', light: '#b8f28b', accent: '#ffe08a' },
  violet: { dark: '#1b0f45', medium: '#6d3df0', light: '#d5b8ff', accent: '#ff9ec4' },
  lagoon: { dark: '#042a36', medium: '#0b98a8', light: '#a6f5e6', accent: '#ff9776' },
  ember: { dark: '#2b0a1d', medium: '#d42f52', light: '#ffb199', accent: '#ffe9a8' },
};

type Palette = (typeof palettes)['ocean'];
type DrawMotif = (palette: Palette, getFraction: (...key: number[]) => number) => string[];

const drawImpeller: DrawMotif = ({ light, dark, accent }) => [
  ...[44, 56, 70, 86, 104].map(
    (radius) =>
      `<circle cx="104" cy="45" r="${radius}" fill="none" stroke="${light}" stroke-width=".3" opacity="${24 / radius}"/>`,
  ),
  ...range(11).map(
    (index) =>
      `<path transform="translate(104 45) rotate(${(index * 360) / 11})" d="M0-8C2-24 16-34 29-26C17-26 8-19 5-6Z" fill="${light}" opacity="${0.35 + index * 0.06}"/>`,
  ),
  `<circle cx="104" cy="45" r="9" fill="${dark}"/><circle cx="104" cy="45" r="4" fill="${accent}"/>`,
];

const drawWaves: DrawMotif = ({ light, dark, medium, accent }, getFraction) => [
  `<circle cx="${40 + getFraction(0) * 80}" cy="32" r="17" fill="${accent}"/>`,
  ...[light, medium, dark, medium, dark].map(
    (color, index) =>
      `<path d="M${-getFraction(index, 1) * 70} ${43 + index * 10}q20-12 40 0${'t40 0'.repeat(5)}V90H-70Z" fill="${color}" opacity=".8"/>`,
  ),
];

const drawPipes: DrawMotif = ({ light, dark, accent }, getFraction) =>
  range(6).map((index) => {
    const color = index === 2 ? accent : light;
    const [startY, bendX, radius] = [14 + index * 7, 82 - index * 7, 8 + (5 - index) * 7];
    const valveX = 10 + getFraction(index) * 28;
    return `
      <path d="M0 ${startY}H${bendX - radius + 22}a${radius} ${radius} 0 0 1 ${radius} ${radius}a${51 - radius} ${51 - radius} 0 0 0 ${51 - radius} ${51 - radius}H160"
        fill="none" stroke="${color}" stroke-width="4" opacity="${index === 2 ? 1 : 0.85 - index * 0.11}"/>
      <circle cx="${valveX}" cy="${startY}" r="2.4" fill="${dark}" stroke="${color}" stroke-width="1.2"/>`;
  });

const drawSpectrum: DrawMotif = ({ light, accent }, getFraction) =>
  range(29).map((index) => {
    const height =
      6 + 62 * Math.sin((index / 28) * Math.PI) ** 2 * (0.3 + 0.7 * getFraction(index));
    return `<rect x="${8.5 + index * 5}" y="${45 - height / 2}" width="3" height="${height}" rx="1.5" fill="${index % 7 === 0 ? accent : light}"/>`;
  });

const drawBubbles: DrawMotif = ({ light, accent }, getFraction) =>
  range(70).map((index) => {
    const x = getFraction(index, 0) * 160;
    const y = 72 - x * 0.33 + (getFraction(index, 1) - 0.5) * (14 + x * 0.5);
    const color = index % 11 === 0 ? accent : light;
    return `<circle cx="${x}" cy="${y}" r="${0.6 + (x / 13) * getFraction(index, 2) ** 2}" fill="${color}" fill-opacity=".25" stroke="${color}" stroke-width=".4"/>`;
  });

const drawCrates: DrawMotif = ({ light, dark, medium, accent }, getFraction) =>
  range(8 * 12).map((index) => {
    const [row, column] = [Math.floor(index / 8), index % 8];
    const y = 34 + row * 7 - getFraction(index) * 22;
    return `
      <g transform="translate(${column * 24 - (row % 2) * 12} ${y})">
        <path d="M0-7l12 7L0 7L-12 0Z" fill="${getFraction(index, 1) > 0.88 ? accent : light}"/>
        <path d="M-12 0L0 7v50h-12Z" fill="${medium}"/><path d="M12 0L0 7v50h12Z" fill="${dark}"/>
      </g>`;
  });

const drawTiles: DrawMotif = ({ light, dark, medium, accent }, getFraction) =>
  range(7 * 4).map((index) => {
    const colors = [light, medium, dark, light, accent];
    const color = colors[Math.floor(getFraction(index, 0) * colors.length)];
    const shape =
      getFraction(index, 1) > 0.75
        ? `<circle r="8" fill="none" stroke="${color}" stroke-width="6"/>`
        : `<path d="M-11.5-11.5h23a23 23 0 0 1-23 23Z" fill="${color}"/>`;
    const angle = Math.floor(getFraction(index, 2) * 4) * 90;
    return `<g transform="translate(${11 + (index % 7) * 23} ${10.5 + Math.floor(index / 7) * 23}) rotate(${angle})">${shape}</g>`;
  });

const motifs = {
  impeller: drawImpeller,
  waves: drawWaves,
  pipes: drawPipes,
  spectrum: drawSpectrum,
  bubbles: drawBubbles,
  crates: drawCrates,
  tiles: drawTiles,
};

export type Cover = [motifName: keyof typeof motifs, paletteName: keyof typeof palettes];

export function renderCover([motifName, paletteName]: Cover): Promise<Buffer> {
  const palette = palettes[paletteName];
  const shapes = motifs[motifName](palette, (...key) =>
    getRandomFraction(motifName, paletteName, ...key),
  );
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${COVER_WIDTH_PX}" height="${COVER_HEIGHT_PX}" viewBox="0 0 160 90">
      <linearGradient id="background" x2="1" y2="1">
        <stop stop-color="${palette.dark}"/><stop offset="1" stop-color="${palette.medium}"/>
      </linearGradient>
      <rect width="160" height="90" fill="url(#background)"/>
      ${shapes.join('')}
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}
