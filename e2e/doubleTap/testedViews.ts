import type { Scenario } from '../../dev/preview/scenario';
import {
  createTestSession,
  TEST_START_MS,
  testTracks,
} from '../../dev/testing/testData';
import { createTestRun } from '../../dev/testing/testRuns';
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
  /^(More|Fewer|Increase|Decrease) /,
];

const editor = [/^Tuesday Tempo,/];
const blockEditor = [...editor, /^Block 1,/];
const pickedTracks = [...blockEditor, /^3 songs,/];
const picker = [...pickedTracks, 'Add songs'];
const nowPlaying = ['Run Tuesday Tempo'];
const summary = ['History', /^Tuesday Tempo/];

/** By screen or sheet, the controls that lead to it from Sessions. */
export const pathsByView: Record<string, ControlName[]> = {
  Sessions: [],
  'the session menu': ['Options for Tuesday Tempo'],
  'the session deletion': ['Options for Tuesday Tempo', 'Delete'],
  'New session': ['New session'],
  'Session Editor': editor,
  'the block menu': [...editor, 'Options for Block 1'],
  'Block Editor': blockEditor,
  'the songs of a block': pickedTracks,
  'Library Picker': picker,
  'the picker selection': [...picker, /^Song C,/, /^Review selection/],
  Preview: [...editor, 'Preview'],
  'Now Playing': nowPlaying,
  'the end confirmation': [...nowPlaying, 'End session'],
  'the mini player': [...nowPlaying, 'Minimize'],
  History: ['History'],
  Summary: summary,
  'the run deletion': [...summary, 'Delete run'],
  Settings: ['Settings'],
  'Delete all data': ['Settings', 'Delete all data'],
  Backups: ['Settings', /^Backups/],
};
