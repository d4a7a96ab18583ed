import type { Scenario } from '../../dev/preview/scenario';
import {
  createTestSession,
  TEST_START_MS,
  testTracks,
} from '../../dev/testing/testData';
import { createTestRun } from '../../dev/testing/testRuns';
import { createCueScenario } from '../cueScenario';
import { findButton } from '../flows/locators';
import { expect, type PreviewDriver } from '../preview';
import type { ControlName } from './DoubleTapDriver';

/** Small, because each control costs time. Song A is picked twice, so that two rows are alike. */
export const scenario: Scenario = {
  catalog: { tracks: testTracks.slice(0, 3), playlists: [] },
  sessions: [
    createTestSession([
      { endRule: 'finishSignal', trackIds: ['A', 'A', 'B'] },
      { endRule: 'finishSignal', trackIds: ['C'] },
    ]),
  ],
  runs: [createTestRun()],
  nowMs: TEST_START_MS + 3_600_000,
  settings: { clockSpeed: 0 },
};

/** The controls for which two taps are meant to act twice. */
export const repeatingControls: ControlName[] = [
  'Previous song',
  'Skip song',
  '+1 min',
  /^(More|Fewer|Increase|Decrease) /,
];

const editor = [/^Tuesday Tempo,/];
const blockEditor = [...editor, /^Block 1,/];
const pickedTracks = [...blockEditor, /^3 songs,/];
const picker = [...pickedTracks, 'Add songs'];
const nowPlaying = ['Run Tuesday Tempo'];
const repeatSheet = [...editor, 'Options for Block 1', 'Repeat…'];
const backups = ['Settings', /^Backups/];
const summary = ['History', /^Tuesday Tempo/];

/** By screen or sheet, the controls that lead to it from Sessions. */
export const pathsByView: Record<string, ControlName[]> = {
  Sessions: [],
  'the session menu': ['Options for Tuesday Tempo'],
  'the session deletion': ['Options for Tuesday Tempo', 'Delete'],
  'New session': ['New session'],
  Template: ['New session', /^Intervals,/],
  'Session Editor': editor,
  'the block menu': [...editor, 'Options for Block 1'],
  'the rounds of a new group': repeatSheet,
  'the menu of a group': [
    ...repeatSheet,
    'Save rounds',
    /^Options for the rounds/,
  ],
  'Block Editor': blockEditor,
  'the songs of a block': pickedTracks,
  'Library Picker': picker,
  'the picker selection': [...picker, /^Song C,/, /^Review selection/],
  Preview: [...editor, 'Preview'],
  'the song menu of Preview': [...editor, 'Preview', 'Options for Song B'],
  'Up Next': [...nowPlaying, 'Up Next'],
  'Hidden songs': [
    ...summary,
    'Options for Song A',
    'Don’t play again',
    'Back',
    'Back',
    'Settings',
    /^Hidden songs/,
  ],
  'Now Playing': nowPlaying,
  'the end confirmation': [...nowPlaying, 'End session'],
  'the song menu': [...nowPlaying, 'Song options'],
  'the last block': [],
  'the end confirmation of the last block': ['End session'],
  'the offer of block alerts': [],
  'the mini player': [...nowPlaying, 'Minimize'],
  History: ['History'],
  Summary: summary,
  'the run deletion': [...summary, 'Delete run'],
  Settings: ['Settings'],
  'Delete all data': ['Settings', 'Delete all data'],
  Diagnostics: ['Settings', 'Diagnostics'],
  Backups: backups,
  'the restore confirmation': [
    ...backups,
    'Enable backups',
    'Back up now',
    /^Restore backup from/,
  ],
  Onboarding: [],
  'the Resume sheet': [],
  'the end confirmation of the Resume sheet': ['End session'],
  'Where did you stop?': [],
  'the block choice': [/^Another block/],
};

type Setup = (preview: PreviewDriver) => Promise<void>;

async function resetAuthorization(preview: PreviewDriver): Promise<void> {
  await preview.configure({ authorizationStatus: 'notDetermined' });
  await preview.relaunchApp();
}

/** Waits out the offer of Undo, which would otherwise disappear between two taps. */
async function startLastBlock(preview: PreviewDriver): Promise<void> {
  await findButton(preview.phone, 'Run Tuesday Tempo').click();
  await findButton(preview.phone, 'Finish').click();
  await expect(findButton(preview.phone, 'Undo')).toBeVisible();
  await preview.advanceClock(15_000);
}

async function startFirstTimedRun(preview: PreviewDriver): Promise<void> {
  await preview.evaluate(
    ({ installScenario }, cueScenario) => installScenario(cueScenario),
    createCueScenario(),
  );
  await findButton(preview.phone, 'Run Track Night').click();
  await expect(findButton(preview.phone, 'Not now')).toBeVisible();
}

/** Starts a run, and terminates the app a minute later. */
const createTermination =
  ({ isSuspended }: { isSuspended: boolean }): Setup =>
  async preview => {
    await findButton(preview.phone, 'Run Tuesday Tempo').click();
    await expect(preview.phone.getByText('0:00 elapsed')).toBeVisible();
    await preview.configure({ isSuspended });
    await preview.advanceClock(60_000);
    await preview.relaunchApp();
    await expect(findButton(preview.phone, 'Resume')).toBeVisible();
  };

/** For a view that taps alone do not reach, the steps that precede its path. */
export const setupsByView: Record<string, Setup | undefined> = {
  Onboarding: resetAuthorization,
  'the offer of block alerts': startFirstTimedRun,
  'the last block': startLastBlock,
  'the end confirmation of the last block': startLastBlock,
  'the Resume sheet': createTermination({ isSuspended: false }),
  'the end confirmation of the Resume sheet': createTermination({
    isSuspended: false,
  }),
  'Where did you stop?': createTermination({ isSuspended: true }),
  'the block choice': createTermination({ isSuspended: true }),
};
