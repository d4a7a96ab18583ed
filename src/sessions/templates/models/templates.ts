import type { IconName } from '../../../components/Icon';
import type { Block, Effort, Ending, RepeatGroup } from '../../models/session';

/** A block without music. Its `id` is unique within its template. */
export type TemplateBlock = Pick<
  Block,
  'id' | 'name' | 'effort' | 'skipsIntros'
> &
  Ending;

export interface Template {
  name: string;
  icon: IconName;
  /** The short form of the plan, beside the name. */
  outline: string;
  description: string;
  blocks: TemplateBlock[];
  repeatGroups: RepeatGroup[];
}

function createBlock(
  name: string,
  effort: Effort,
  ending: Ending,
): TemplateBlock {
  return { id: name, name, effort, skipsIntros: false, ...ending };
}

/** For a block that is so short that a track's intro would fill most of it. */
function skipIntros(block: TemplateBlock): TemplateBlock {
  return { ...block, skipsIntros: true };
}

function createDurationEnding(
  minuteCount: number,
): Extract<Ending, { endRule: 'duration' }> {
  return {
    endRule: 'duration',
    endValue: minuteCount * 60,
    isExact: false,
    intervalTimer: null,
  };
}

function createExactEnding(minuteCount: number): Ending {
  return { ...createDurationEnding(minuteCount), isExact: true };
}

export const templates = {
  steadyRun: {
    name: 'Steady run',
    icon: 'run',
    outline: '40 min',
    description: 'Half an hour at an even pace, with an easy start and finish.',
    blocks: [
      createBlock('Warm-up', 'easy', createDurationEnding(5)),
      createBlock('Steady', 'steady', createDurationEnding(30)),
      createBlock('Cool-down', 'easy', createDurationEnding(5)),
    ],
    repeatGroups: [],
  },
  intervals: {
    name: 'Intervals',
    icon: 'run-fast',
    outline: '8 × 1:00 · 39 min',
    description:
      'Eight hard minutes, each with a new song, and 1:30 to recover between them.',
    blocks: [
      createBlock('Warm-up', 'easy', createExactEnding(10)),
      skipIntros(createBlock('Hard', 'hard', createExactEnding(1))),
      createBlock('Recover', 'easy', createExactEnding(1.5)),
      createBlock('Cool-down', 'easy', createExactEnding(10)),
    ],
    repeatGroups: [
      {
        id: 'intervals',
        blockIds: ['Hard', 'Recover'],
        roundCount: 8,
        skipsLastBlock: true,
      },
    ],
  },
  spinClass: {
    name: 'Spin class',
    icon: 'bike',
    outline: '45 min',
    description:
      'Flats, climbs and sprints in nine blocks that end exactly on time.',
    blocks: [
      createBlock('Warm-up', 'easy', createExactEnding(6)),
      createBlock('Flat road', 'steady', createExactEnding(5)),
      createBlock('Seated climb', 'hard', createExactEnding(5)),
      createBlock('Recover', 'easy', createExactEnding(3)),
      createBlock('Sprints', 'max', createExactEnding(5)),
      createBlock('Standing climb', 'hard', createExactEnding(6)),
      createBlock('Tempo', 'steady', createExactEnding(5)),
      createBlock('Final push', 'max', createExactEnding(5)),
      createBlock('Cool-down', 'easy', createExactEnding(5)),
    ],
    repeatGroups: [],
  },
  lifting: {
    name: 'Lifting',
    icon: 'weight-lifter',
    outline: '5 sets, at your pace',
    description:
      'Each set plays until you tap Finish, and each rest until you’re ready for the next.',
    blocks: [
      createBlock('Warm-up', 'easy', createDurationEnding(8)),
      skipIntros(
        createBlock('Set', 'max', { endRule: 'finishSignal', endValue: null }),
      ),
      createBlock('Rest', 'easy', { endRule: 'manual', endValue: null }),
      createBlock('Accessories', 'steady', createDurationEnding(15)),
    ],
    repeatGroups: [
      {
        id: 'sets',
        blockIds: ['Set', 'Rest'],
        roundCount: 5,
        skipsLastBlock: false,
      },
    ],
  },
  tabata: {
    name: 'Tabata',
    icon: 'lightning-bolt',
    outline: '8 × 0:20 · 14 min',
    description:
      'Eight rounds of 20 seconds all out and 10 off. Cues mark them while the music plays on.',
    blocks: [
      createBlock('Warm-up', 'easy', createExactEnding(5)),
      skipIntros(
        createBlock('Tabata', 'max', {
          endRule: 'duration',
          endValue: 8 * (20 + 10),
          isExact: true,
          intervalTimer: { workSec: 20, restSec: 10 },
        }),
      ),
      createBlock('Cool-down', 'easy', createExactEnding(5)),
    ],
    repeatGroups: [],
  },
} satisfies Record<string, Template>;

export type TemplateId = keyof typeof templates;

export const templateIds = Object.keys(templates) as TemplateId[];
