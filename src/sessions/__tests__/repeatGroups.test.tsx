import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import type { TestBlockFields } from '../../../dev/testing/testData';
import {
  getButton,
  getButtonTitles,
  openEditorOfSession,
  performAccessibilityAction,
  pressControl,
} from './editorSteps';
import { createGroupedSession, type TestGroup } from './testGroups';

const ROW_LABEL = /^(Warm-up|Hard|Recover|Cool-down|\d+ rounds).*,/;

const intervalBlocks = Object.entries({
  'Warm-up': 600,
  Hard: 60,
  Recover: 90,
  'Cool-down': 600,
}).map(([name, endValue]): TestBlockFields => ({
  name,
  endRule: 'duration',
  endValue,
  isExact: true,
}));

const openIntervals = (group: Partial<TestGroup> = {}) =>
  openEditorOfSession(
    createGroupedSession(intervalBlocks, [
      { blockNumbers: [2, 3], roundCount: 8, ...group },
    ]),
  );

/** 8 blocks, of which the first 7 play 28 times: 197 played blocks. */
const openNearlyFullSession = () =>
  openEditorOfSession(
    createGroupedSession(Array(8).fill({}), [
      { blockNumbers: [2, 3, 4, 5, 6, 7, 8], roundCount: 28 },
    ]),
  );

test('"Repeat…" groups a block with the next one, and can leave out the last', async () => {
  await openEditorOfSession(createGroupedSession(intervalBlocks, []));
  await pressButton('Options for Hard');
  await pressButton('Repeat…');
  fireEvent.changeText(screen.getByLabelText('Number of rounds'), '8');
  await pressControl('switch', 'Skip the last block');

  await pressButton('Save rounds');

  expect(getButton('8 rounds of Hard and Recover, 18:30')).toBeOnTheScreen();
});

test('the skipped block says so', async () => {
  await openIntervals({ skipsLastBlock: true });

  expect(
    getButton('Recover, Exactly 1:30, Skipped in the last round'),
  ).toBeOnTheScreen();
});

test('one more round changes the estimate', async () => {
  await openIntervals();

  await pressButton(/^More rounds/);

  expect(screen.getByText('≈ 43 min')).toBeOnTheScreen();
});

test('a group is resized in its sheet', async () => {
  await openIntervals();
  await pressButton(/^8 rounds/);
  await pressControl('checkbox', /^Cool-down/);

  await pressButton('Save rounds');

  expect(
    getButton(/^8 rounds of Hard and Recover and Cool-down,/),
  ).toBeOnTheScreen();
});

test('a block leaves its group through its menu', async () => {
  await openIntervals();
  await pressButton('Options for Recover');

  await pressButton('Move down, out of the group');

  expect(getButton('8 rounds of Hard, 8:00')).toBeOnTheScreen();
});

test('the Move up accessibility action moves a block into the group above', async () => {
  await openIntervals();

  await performAccessibilityAction(/^Cool-down,/, 'moveUp');

  expect(getButton(/^8 rounds of .* and Cool-down,/)).toBeOnTheScreen();
});

test('a group moves with its blocks', async () => {
  await openIntervals();
  await pressButton(/^Options for the rounds/);

  await pressButton('Move up');

  expect(getButtonTitles(ROW_LABEL)).toEqual([
    '8 rounds of Hard and Recover',
    'Hard',
    'Recover',
    'Warm-up',
    'Cool-down',
  ]);
});

test('Ungroup keeps the blocks', async () => {
  await openIntervals();
  await pressButton(/^Options for the rounds/);

  await pressButton('Ungroup');

  expect(getButtonTitles(ROW_LABEL)).toEqual([
    'Warm-up',
    'Hard',
    'Recover',
    'Cool-down',
  ]);
});

test('a 31st round is refused with the reason', async () => {
  await openIntervals({ roundCount: 30 });

  await pressButton(/^More rounds/);

  expect(screen.getByText('A group has 2 to 30 rounds')).toBeOnTheScreen();
  expect(getButton(/^30 rounds/)).toBeOnTheScreen();
});

test('a menu item that would pass 200 played blocks gives the reason', async () => {
  await openNearlyFullSession();

  await pressButton('Options for Block 2');

  expect(getButton('Duplicate')).toBeDisabled();
  expect(screen.getByText(/plays up to 200 blocks/)).toBeOnTheScreen();
});

test('rounds that would pass 200 played blocks cannot be saved', async () => {
  await openNearlyFullSession();
  await pressButton(/^28 rounds/);

  await pressButton('More rounds');

  expect(getButton('Save rounds')).toBeDisabled();
  expect(screen.getByText(/plays up to 200 blocks/)).toBeOnTheScreen();
});
