import { createSeededRandom } from '../../src/utils/seededRandom';
import type { CatalogTrack } from '../catalog';
import albums from './albums.json';
import { coverMotifs, type Palette } from './coverMotifs';
import { hashText } from './hashText';

/** One album in this many has no cover, which shows the app's fallback. */
const MISSING_COVER_INTERVAL = 26;

// The count shares no factor with the motif count, so every pair occurs.
const palettes: Palette[] = [
  ['#24094E', '#B5347A', '#FF6B6B', '#FFD07B'],
  ['#06283D', '#146C7E', '#3CCBC4', '#D5FBF0'],
  ['#2B0A02', '#9A2B0C', '#FF8A1F', '#FFE7A8'],
  ['#140A24', '#45256B', '#FF4FA3', '#FFC2E2'],
  ['#032B26', '#0B7A66', '#6FDB6B', '#E6FF8F'],
  ['#0A0F3C', '#2438B8', '#4DA8FF', '#D6F0FF'],
  ['#17053A', '#7424E0', '#35E0E0', '#E0FFFB'],
  ['#1D1A2F', '#23507A', '#E8483F', '#F4EBD9'],
  ['#0D0D10', '#34343C', '#F5C518', '#FFF6CF'],
  ['#2D0616', '#8F1030', '#FF4D4D', '#FFD6BF'],
  ['#1B2A22', '#47694F', '#E59560', '#F7E8CE'],
  ['#1E1650', '#5B4BD1', '#FF9EC4', '#FFF0DB'],
  ['#04212E', '#0E5A8A', '#FF7A45', '#FFE2B8'],
];

/** Built-in albums take consecutive indexes, so that no two of them look alike. */
function getCoverIndex(album: string): number {
  const albumIndex = albums.findIndex(candidate => candidate.album === album);
  return albumIndex >= 0 ? albumIndex : hashText(album);
}

/** Returns an SVG data URI that depends only on the track's album, or null. */
export function createCoverUri({
  album,
}: Pick<CatalogTrack, 'album'>): string | null {
  const coverIndex = getCoverIndex(album);
  const palette = palettes[coverIndex % palettes.length];
  const drawMotif = coverMotifs[coverIndex % coverMotifs.length];
  const isMissing = (coverIndex + 1) % MISSING_COVER_INTERVAL === 0;
  if (!palette || !drawMotif || isMissing) return null;

  const [dark, deep, bright, light] = palette;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600" viewBox="0 0 100 100">
    <defs>
      <linearGradient id="background" x2="0" y2="1"><stop stop-color="${dark}"/><stop offset="1" stop-color="${deep}"/></linearGradient>
      <linearGradient id="glow" x2="0" y2="1"><stop stop-color="${light}"/><stop offset="1" stop-color="${bright}"/></linearGradient>
    </defs>
    <rect width="100" height="100" fill="url(#background)"/>
    ${drawMotif(palette, createSeededRandom(coverIndex))}
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
