import { defaultCatalog } from '../../dev/samples/defaultCatalog';
import { tuesdayTempo } from '../../dev/samples/sampleSessions';
import { createTestSession } from '../../dev/testing/testData';

export const LONG_NAME =
  'Wednesday morning threshold intervals with the harbour crew!';
const trackIds = defaultCatalog.tracks.map(({ id }) => id);

export const incompleteSession = createTestSession([
  ...tuesdayTempo.blocks.slice(0, 3),
  { name: 'Cool-down', trackIds: [] },
]);
export const largestSession = createTestSession(
  Array.from({ length: 50 }, (_, index) => ({
    name: index === 0 ? LONG_NAME : `Interval ${index}`,
    endRule: index % 2 === 0 ? 'duration' : 'songCount',
    endValue: index % 2 === 0 ? 240 * 60 : 40,
    trackIds: [...trackIds, ...trackIds].slice(index, index + 500),
  })),
  { id: 'largest', name: LONG_NAME },
);
