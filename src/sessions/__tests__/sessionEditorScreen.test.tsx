import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { createTestServices } from '../../../dev/testing/testServices';
import {
  getButton,
  getButtonTitles,
  openSessionEditor,
  performAccessibilityAction,
  pressControl,
} from './editorSteps';

const BLOCK_LABEL = /^Block \d.*,/;

test('acceptance check 4: a Fixed block without tracks is marked, and Preview and Run stay disabled', async () => {
  await renderApp();
  await pressButton('Create');
  await pressButton('Start from scratch');
  await pressButton('Add Block');

  await pressButton('Save');

  expect(getButton(/^Block 1,.*Add at least one song$/)).toBeOnTheScreen();
  expect(getButton('Preview')).toBeDisabled();
  expect(getButton('Run')).toBeDisabled();
});

describe('a Song Count changed from 5 to 2', () => {
  beforeEach(async () => {
    await openSessionEditor([{ endRule: 'songCount', endValue: 5 }]);
    await pressButton(/^Block 1,/);
    fireEvent.changeText(screen.getByLabelText('Number of songs'), '2');
    await pressButton('Save');
  });

  test('changes the estimate in the footer', () => {
    expect(screen.getByText('≈ 8 min')).toBeOnTheScreen();
  });

  test('changes the estimate in Preview', async () => {
    await pressButton('Preview');

    expect(await screen.findAllByText('≈ 8 min')).not.toHaveLength(0);
  });

  test('changes the estimate in Sessions', async () => {
    await pressButton('Back');

    expect(screen.getByText('1 block · ≈ 8 min')).toBeOnTheScreen();
  });
});

test('a block whose tracks all left the library is marked', async () => {
  const services = createTestServices();
  const { relaunch } = await openSessionEditor(
    [{ trackIds: ['A', 'B'] }],
    services,
  );
  services.music.configure({ unavailableTrackIds: ['A', 'B'] });
  await relaunch();

  await pressButton(/^Tuesday Tempo,/);

  expect(
    await screen.findByText('None of these songs can be played'),
  ).toBeOnTheScreen();
  expect(getButton('Run')).toBeDisabled();
});

test('the cues are saved', async () => {
  const { relaunch } = await openSessionEditor([{}]);

  await pressControl('tab', 'Tone');
  await relaunch();
  await pressButton(/^Tuesday Tempo,/);

  expect(await screen.findByRole('tab', { name: 'Tone' })).toBeSelected();
});

test('Keep playing at the end is saved', async () => {
  const name = 'Keep playing at the end';
  const { relaunch } = await openSessionEditor([{}]);

  await pressControl('switch', name);
  await relaunch();
  await pressButton(/^Tuesday Tempo,/);

  expect(await screen.findByRole('switch', { name })).toBeChecked();
});

test('a duplicated block follows its source', async () => {
  await openSessionEditor([{}, {}]);
  await pressButton('Options for Block 1');

  await pressButton('Duplicate');

  expect(getButtonTitles(BLOCK_LABEL)).toEqual([
    'Block 1',
    'Block 1 copy',
    'Block 2',
  ]);
});

test('a confirmed deletion removes the block', async () => {
  await openSessionEditor([{}, {}]);
  await pressButton('Options for Block 1');
  await pressButton('Delete');

  await pressButton('Delete block');

  expect(getButtonTitles(BLOCK_LABEL)).toEqual(['Block 2']);
});

test('the Move down accessibility action reorders the blocks', async () => {
  await openSessionEditor([{}, {}, {}]);

  await performAccessibilityAction(/^Block 1,/, 'moveDown');

  expect(getButtonTitles(BLOCK_LABEL)).toEqual([
    'Block 2',
    'Block 1',
    'Block 3',
  ]);
});

test('at 50 blocks, Add Block is disabled and the limit is explained', async () => {
  await openSessionEditor(Array(50).fill({}));

  expect(getButton('Add Block')).toBeDisabled();
  expect(screen.getByText(/holds up to 50 blocks/)).toBeOnTheScreen();
});

test('a failed write shows an error and keeps the edit', async () => {
  const { services } = await openSessionEditor([{}, {}]);
  services.keyValueStore.failWrites(key => key.includes('/sessions/'));

  await performAccessibilityAction(/^Block 2,/, 'moveUp');

  expect(await screen.findByText('Changes not saved')).toBeOnTheScreen();
  expect(getButtonTitles(BLOCK_LABEL)).toEqual(['Block 2', 'Block 1']);
});

test.each([
  ['banner', 0],
  ['toast', 1],
])(
  'Retry in the %s stores the edit of a failed write',
  async (_, buttonIndex) => {
    const { relaunch, services } = await openSessionEditor([{}, {}]);
    services.keyValueStore.failWrites(key => key.includes('/sessions/'));
    await performAccessibilityAction(/^Block 2,/, 'moveUp');
    await screen.findByText('Changes not saved');
    services.keyValueStore.failWrites(() => false);

    await act(async () =>
      fireEvent.press(
        screen.getAllByRole('button', { name: 'Retry' })[buttonIndex],
      ),
    );
    await relaunch();
    await pressButton(/^Tuesday Tempo,/);

    expect(getButtonTitles(BLOCK_LABEL)).toEqual(['Block 2', 'Block 1']);
  },
);

test('no block is marked while the library cache is loading', async () => {
  const { relaunch, services } = await openSessionEditor([{}]);
  const { getItem } = services.keyValueStore;
  services.keyValueStore.getItem = key =>
    key.startsWith('library/') ? new Promise(() => undefined) : getItem(key);
  await relaunch();

  await pressButton('Tuesday Tempo, 1 block · ≈ 4 min+, Not run yet');

  expect(getButton(/^Block 1,.*Fixed · 1 song$/)).toBeOnTheScreen();
  expect(screen.getByText('Waiting for your library')).toBeOnTheScreen();
});

test('without a subscription, Preview is enabled and Run is not', async () => {
  const { services } = await openSessionEditor([{}]);

  await act(async () =>
    services.music.configure({ subscriptionStatus: 'inactive' }),
  );

  expect(getButton('Preview')).toBeEnabled();
  expect(getButton('Run')).toBeDisabled();
});

test('duplicating the session opens the copy', async () => {
  await openSessionEditor([{}]);
  await pressButton('Session options');

  await pressButton('Duplicate');

  expect(getButton('Session name: Tuesday Tempo copy')).toBeOnTheScreen();
});

test('deleting the session returns to Sessions', async () => {
  await openSessionEditor([{}]);
  await pressButton('Session options');
  await pressButton('Delete');

  await pressButton('Delete session');

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});
