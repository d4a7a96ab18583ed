import {
  blockSchema,
  type Block,
  type Session,
} from '../../src/sessions/models/session';
import { selectTrackIds } from './defaultCatalog';

type BlockFields = Pick<Block, 'name' | 'type' | 'endRule'> & Partial<Block>;

export type SessionTemplate = Omit<
  Session,
  'createdAt' | 'updatedAt' | 'lastRunAt'
>;

function createTemplate(
  id: string,
  name: string,
  blocks: BlockFields[],
): SessionTemplate {
  return {
    id,
    name,
    repeatGroups: [],
    cueMode: 'voice',
    continuesAfterEnd: false,
    isPinned: false,
    blocks: blocks.map((fields, index) =>
      blockSchema.parse({
        effort: 'steady',
        isExact: false,
        intervalTimer: null,
        skipsIntros: false,
        startSecByTrackId: {},
        id: `${id}-block-${index + 1}`,
        endValue: null,
        shuffle: false,
        allowRepeats: false,
        playlistId: null,
        trackIds: [],
        ...fields,
      }),
    ),
  };
}

export const tuesdayTempo = createTemplate('tuesday-tempo', 'Tuesday Tempo', [
  {
    name: 'Warm-up',
    type: 'fixed',
    endRule: 'songCount',
    endValue: 2,
    trackIds: [
      'run-the-night',
      'running-lights',
      'runaway-signal',
      'front-runner',
    ],
  },
  {
    name: 'Tempo',
    type: 'pool',
    endRule: 'duration',
    endValue: 20 * 60,
    trackIds: selectTrackIds(['steady'], 38),
  },
  {
    name: 'Hill finish',
    type: 'playlist',
    endRule: 'finishSignal',
    playlistId: 'climb',
    shuffle: true,
  },
  {
    name: 'Cool-down',
    type: 'fixed',
    endRule: 'manual',
    trackIds: ['exhale', 'walk-it-off'],
  },
]);

export const legDay = createTemplate('leg-day', 'Leg Day', [
  {
    name: 'Mobility',
    type: 'pool',
    endRule: 'duration',
    endValue: 10 * 60,
    trackIds: selectTrackIds(['heavy'], 12),
  },
  {
    name: 'Working sets',
    type: 'playlist',
    endRule: 'songCount',
    endValue: 10,
    playlistId: 'heavy-lifts',
    shuffle: true,
  },
  {
    name: 'Stretch',
    type: 'playlist',
    endRule: 'duration',
    endValue: 8 * 60,
    playlistId: 'cool-down',
  },
]);

export const sundayLongRun = createTemplate(
  'sunday-long-run',
  'Sunday Long Run',
  [
    {
      name: 'Easy start',
      type: 'fixed',
      endRule: 'songCount',
      endValue: 4,
      trackIds: ['long-run-home', 'rerun', 'roue-libre', 'honey-light'],
    },
    {
      name: 'Steady miles',
      type: 'playlist',
      endRule: 'duration',
      endValue: 75 * 60,
      playlistId: 'long-run',
      shuffle: true,
    },
  ],
);

/** Occurs only in the history, as a session that was deleted. */
export const easySpin = createTemplate('easy-spin', 'Easy Spin', [
  {
    name: 'Spin up',
    type: 'playlist',
    endRule: 'duration',
    endValue: 6 * 60,
    playlistId: 'easy-miles',
    shuffle: true,
  },
  {
    name: 'Cadence',
    type: 'playlist',
    endRule: 'songCount',
    endValue: 7,
    playlistId: 'spin-class',
    shuffle: true,
  },
]);
