import type { Random } from '../../src/utils/seededRandom';

/** Four colors, from the darkest to the lightest. */
export type Palette = readonly [string, string, string, string];

/**
 * Returns SVG shapes for a 100 x 100 cover. `url(#glow)` is a gradient of the
 * two light colors, and the background is one of the two dark colors.
 */
type DrawMotif = (palette: Palette, random: Random) => string;

const repeatShape = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const pickInteger = (random: Random, min: number, max: number): number =>
  Math.round(min + random() * (max - min));

const drawSunset: DrawMotif = ([dark, , bright]) =>
  `<circle cx="50" cy="56" r="24" fill="url(#glow)"/>
  <rect y="66" width="100" height="34" fill="${dark}"/>` +
  repeatShape(
    6,
    index =>
      `<rect x="${28 + index * 3.5}" y="${69 + index * 4.5}" width="${44 - index * 7}" height="1.6" rx=".8" fill="${bright}" opacity="${1 - index * 0.14}"/>`,
  );

const drawRipples: DrawMotif = ([, , bright, light], random) => {
  const x = pickInteger(random, 15, 85);
  return repeatShape(
    15,
    index =>
      `<circle cx="${x}" cy="78" r="${3 + index * 7.5}" fill="none" stroke="${index < 4 ? light : bright}" stroke-width="${3.6 - index * 0.2}" opacity="${1 - index * 0.05}"/>`,
  );
};

const drawBeams: DrawMotif = ([, , bright], random) =>
  `<g transform="rotate(${pickInteger(random, 20, 38)} 50 50)">
  <rect x="38" y="-30" width="15" height="160" fill="url(#glow)"/>
  <rect x="58" y="-30" width="5" height="160" fill="${bright}" opacity=".7"/>
  <rect x="68" y="-30" width="1.5" height="160" fill="${bright}" opacity=".5"/></g>`;

const drawMountains: DrawMotif = ([dark, deep, bright, light], random) =>
  `<rect width="100" height="100" fill="url(#glow)"/>
  <circle cx="${pickInteger(random, 25, 75)}" cy="28" r="10" fill="#fff" opacity=".85"/>` +
  [bright, deep, dark]
    .map((color, layer) => {
      const ridge = repeatShape(
        6,
        index =>
          `L${index * 20} ${44 + layer * 16 + ((index + layer) % 2) * 12 + pickInteger(random, -5, 5)}`,
      );
      return `<path d="M0 100${ridge}V100z" fill="${color}" stroke="${light}" stroke-opacity=".15" stroke-width=".4"/>`;
    })
    .join('');

const drawWaves: DrawMotif = ([dark, deep, bright, light]) =>
  [light, bright, deep, dark]
    .map(
      (color, index) =>
        `<path d="M0 ${38 + index * 15}c22-26 38 18 60 0s30-16 40-12V100H0z" fill="${color}"/>`,
    )
    .join('');

const drawEqualizer: DrawMotif = (_, random) =>
  repeatShape(9, index => {
    const height = pickInteger(random, 34, 72) - Math.abs(index - 4) * 6;
    return `<rect x="${11.5 + index * 9}" y="${50 - height / 2}" width="5" height="${height}" rx="2.5" fill="url(#glow)"/>`;
  });

const drawEclipse: DrawMotif = ([dark, , bright]) =>
  repeatShape(
    4,
    index =>
      `<circle cx="50" cy="50" r="${34 + index * 7}" fill="${bright}" opacity=".1"/>`,
  ) +
  `<circle cx="50" cy="50" r="29" fill="url(#glow)"/>
  <circle cx="55" cy="46" r="25" fill="${dark}"/>`;

const drawTiles: DrawMotif = (palette, random) =>
  repeatShape(9, index => {
    const colorIndex = pickInteger(random, 0, 3);
    const size = 100 / 3;
    return `<g transform="translate(${(index % 3) * size} ${Math.floor(index / 3) * size}) rotate(${pickInteger(random, 0, 3) * 90} ${size / 2} ${size / 2})">
    <rect width="${size}" height="${size}" fill="${palette[colorIndex]}"/>
    <path d="M0 0h${size}A${size} ${size} 0 0 1 0 ${size}z" fill="${palette[(colorIndex + 2) % 4]}"/></g>`;
  });

const drawHalftone: DrawMotif = ([, , bright, light]) =>
  repeatShape(81, index => {
    const [column, row] = [index % 9, Math.floor(index / 9)];
    const distance = Math.hypot(column - 6, row - 2);
    return `<circle cx="${6 + column * 11}" cy="${6 + row * 11}" r="${(5.2 - distance * 0.55).toFixed(1)}" fill="${distance < 2.5 ? light : bright}"/>`;
  });

const drawLanes: DrawMotif = ([, , bright, light]) =>
  repeatShape(
    5,
    index =>
      `<path d="M${20 + index * 10} 100V68a${48 - index * 10} ${48 - index * 10} 0 0 1 ${48 - index * 10}-${48 - index * 10}H100" fill="none" stroke="${index % 2 ? light : bright}" stroke-width="6.5" opacity="${1 - index * 0.1}"/>`,
  );

const drawRays: DrawMotif = ([dark, deep, , light], random) => {
  const center = `${pickInteger(random, 35, 65)} ${pickInteger(random, 40, 65)}`;
  return `<rect width="100" height="100" fill="url(#glow)"/><g transform="translate(${center})">
  ${repeatShape(12, index => `<path d="M0 0L120-16V16z" transform="rotate(${index * 30})" fill="${deep}" opacity=".55"/>`)}
  <circle r="15" fill="${dark}"/><circle r="4" fill="${light}"/></g>`;
};

const drawHorizonGrid: DrawMotif = ([dark, , bright]) =>
  `<path d="M50 14L76 58H24z" fill="url(#glow)"/>
  <rect y="58" width="100" height="42" fill="${dark}"/>
  <path fill="none" stroke="${bright}" stroke-width=".7" d="
  ${repeatShape(6, index => `M0 ${58 + index * index * 1.5}h100`)}
  ${repeatShape(13, index => `M${2 + index * 8} 58L${-130 + index * 30} 100`)}"/>`;

const drawOrbs: DrawMotif = ([, deep, bright, light]) =>
  `<rect width="100" height="100" fill="${light}"/>
  <circle cx="38" cy="40" r="27" fill="${bright}"/>
  <circle cx="62" cy="60" r="27" fill="${deep}" opacity=".82"/>`;

const drawChevrons: DrawMotif = () =>
  repeatShape(
    4,
    index =>
      `<path d="M${4 + index * 19} 24h12l22 26-22 26h-12l22-26z" fill="url(#glow)" opacity="${0.25 + index * 0.25}"/>`,
  );

const drawRidgeLines: DrawMotif = ([, , bright, light], random) =>
  repeatShape(11, index => {
    const peak = pickInteger(random, 6, 22);
    return `<path d="M0 ${26 + index * 6}h22c14 0 16-${peak} 28-${peak}s14 ${peak} 28 ${peak}h22" fill="none" stroke="${index % 3 ? bright : light}" stroke-width="1.3"/>`;
  });

const drawArches: DrawMotif = ([dark, deep, bright, light]) =>
  `<rect width="100" height="100" fill="${light}"/>` +
  [bright, deep, dark, light]
    .map((color, index) => {
      const radius = 36 - index * 9;
      return `<path d="M${50 - radius} 100V54a${radius} ${radius} 0 0 1 ${radius * 2} 0V100z" fill="${color}"/>`;
    })
    .join('');

export const coverMotifs = [
  drawSunset,
  drawRipples,
  drawBeams,
  drawMountains,
  drawWaves,
  drawEqualizer,
  drawEclipse,
  drawTiles,
  drawHalftone,
  drawLanes,
  drawRays,
  drawHorizonGrid,
  drawOrbs,
  drawChevrons,
  drawRidgeLines,
  drawArches,
];
