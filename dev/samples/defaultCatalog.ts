import type { Catalog, CatalogTrack } from '../catalog';
import albums from './albums.json';
import { hashText } from './hashText';

const MIN_DURATION_SEC = 165;
const DURATION_RANGE_SEC = 130;

type Energy = 'calm' | 'easy' | 'steady' | 'hard' | 'heavy';

/** `Run the Night` has the id `run-the-night`. */
const createId = (name: string): string =>
  name.toLowerCase().replaceAll(' ', '-');

const tracks: CatalogTrack[] = albums.flatMap(({ artist, album, titles }) =>
  titles.map(title => ({
    id: createId(title),
    title,
    artist,
    album,
    durationSec: MIN_DURATION_SEC + (hashText(title) % DURATION_RANGE_SEC),
  })),
);

/** Takes one track from each matching album in turn, so that neighbors have different covers. */
export function selectTrackIds(
  energies: Energy[],
  trackCount: number,
): string[] {
  return albums
    .filter(album => energies.some(energy => energy === album.energy))
    .flatMap(album => album.titles.map((title, index) => ({ title, index })))
    .sort((first, second) => first.index - second.index)
    .slice(0, trackCount)
    .map(({ title }) => createId(title));
}

const trackIdsByPlaylistName = {
  Climb: ['over-the-crest', 'outrun-the-storm', 'final-interval'],
  'Cool Down': selectTrackIds(['calm'], 24),
  'Easy Miles': selectTrackIds(['easy'], 42),
  'Heavy Lifts': selectTrackIds(['heavy'], 32),
  Intervals: selectTrackIds(['hard'], 45),
  'Long Run': selectTrackIds(['easy', 'steady'], 120),
  'Race Day': selectTrackIds(['hard', 'heavy'], 18),
  'Spin Class': selectTrackIds(['steady', 'hard'], 28),
  'Stretch & Breathe': selectTrackIds(['calm', 'easy'], 12),
  'Tempo 170': selectTrackIds(['steady'], 54),
};

/** An invented library. Its tracks, artists and albums do not exist. */
export const defaultCatalog: Catalog = {
  tracks,
  playlists: Object.entries(trackIdsByPlaylistName).map(([name, trackIds]) => ({
    id: createId(name),
    name,
    trackIds,
  })),
};
