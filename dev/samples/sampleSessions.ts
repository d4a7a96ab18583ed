import {
  blockSchema,
  type Block,
  type Session,
} from '../../src/sessions/models/session';
import { selectTrackIds } from './defaultCatalog';

type BlockFields = Pick<Block, 'name' | 'type' | 'endRule'> & Partial<Block>;

export type SampleSession = Omit<
  Session,
  'createdAt' | 'updatedAt' | 'lastRunAt'
>;

function createSampleSession(
  id: string,
  name: string,
  blocks: BlockFields[],
  options: Partial<SampleSession> = {},
): SampleSession {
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
    ...options,
  };
}

export const tuesdayTempo = createSampleSession(
  'tuesday-tempo',
  'Tuesday Tempo',
  [
    {
      name: 'Warm-up',
      effort: 'easy',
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
      effort: 'max',
      type: 'playlist',
      endRule: 'finishSignal',
      playlistId: 'climb',
      shuffle: true,
    },
    {
      name: 'Cool-down',
      effort: 'easy',
      type: 'fixed',
      endRule: 'manual',
      trackIds: ['exhale', 'walk-it-off'],
    },
  ],
);

export const legDay = createSampleSession('leg-day', 'Leg Day', [
  {
    name: 'Mobility',
    effort: 'easy',
    type: 'pool',
    endRule: 'duration',
    endValue: 10 * 60,
    trackIds: selectTrackIds(['heavy'], 12),
  },
  {
    name: 'Working sets',
    effort: 'hard',
    type: 'playlist',
    endRule: 'songCount',
    endValue: 10,
    playlistId: 'heavy-lifts',
    shuffle: true,
  },
  {
    name: 'Stretch',
    effort: 'easy',
    type: 'playlist',
    endRule: 'duration',
    endValue: 8 * 60,
    playlistId: 'cool-down',
  },
]);

export const sundayLongRun = createSampleSession(
  'sunday-long-run',
  'Sunday Long Run',
  [
    {
      name: 'Easy start',
      effort: 'easy',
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

const easyMiles = {
  type: 'playlist',
  effort: 'easy',
  playlistId: 'easy-miles',
  shuffle: true,
  endRule: 'duration',
} as const;

export const trackNight = createSampleSession(
  'track-night',
  'Track Night',
  [
    { ...easyMiles, name: 'Warm-up', endValue: 10 * 60 },
    {
      name: 'Hard',
      type: 'pool',
      effort: 'hard',
      endRule: 'duration',
      endValue: 60,
      isExact: true,
      skipsIntros: true,
      trackIds: selectTrackIds(['hard'], 38),
    },
    { ...easyMiles, name: 'Recover', endValue: 90, isExact: true },
    { ...easyMiles, name: 'Cool-down', endValue: 10 * 60 },
  ],
  {
    isPinned: true,
    repeatGroups: [
      {
        id: 'track-night-group',
        blockIds: ['track-night-block-2', 'track-night-block-3'],
        roundCount: 8,
        skipsLastBlock: true,
      },
    ],
  },
);

export const lunchTabata = createSampleSession('lunch-tabata', 'Lunch Tabata', [
  { ...easyMiles, name: 'Warm-up', endValue: 5 * 60 },
  {
    name: 'Tabata',
    type: 'playlist',
    effort: 'max',
    endRule: 'duration',
    endValue: 8 * (20 + 10),
    isExact: true,
    intervalTimer: { workSec: 20, restSec: 10 },
    playlistId: 'race-day',
    shuffle: true,
  },
  { ...easyMiles, name: 'Cool-down', endValue: 5 * 60 },
]);

/** Occurs only in the history, as a session that was deleted. */
export const easySpin = createSampleSession('easy-spin', 'Easy Spin', [
  {
    name: 'Spin up',
    effort: 'easy',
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
