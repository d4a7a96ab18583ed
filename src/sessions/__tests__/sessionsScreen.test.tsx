import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  createTestSession,
  TEST_START_MS,
} from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import {
  doubleTapButton,
  getButton,
  getButtonTitles,
  typeName,
} from './editorSteps';

const session = createTestSession([{ endRule: 'songCount', endValue: 2 }, {}]);
const CARD_LABEL = /(Not run yet|Last run .*)$/;

/** In the order of the list. */
const createSessions = (names: string[]) =>
  names.map((name, index) =>
    createTestSession([{}], {
      id: name,
      name,
      lastRunAt: TEST_START_MS - index,
    }),
  );

/** FlashList recycles its cells, so their order in the tree is not the order on screen. */
function getRowIndex(label: RegExp): number {
  let element = getButton(label);
  while (element.props.index === undefined) element = element.parent!;
  return element.props.index;
}

test('acceptance check 2: an empty app shows "No sessions yet" and Create', async () => {
  await renderApp();

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  expect(getButton('Create')).toBeEnabled();
});

test('a card shows the block count, the estimate and the last run', async () => {
  await renderApp({ sessions: [{ ...session, lastRunAt: TEST_START_MS }] });

  expect(
    getButton('Tuesday Tempo, 2 blocks · ≈ 12 min+, Last run today'),
  ).toBeOnTheScreen();
});

test('the card of a session with an invalid block cannot start it', async () => {
  await renderApp({ sessions: [createTestSession([{}, { trackIds: [] }])] });

  expect(screen.getByText('1 block to fix')).toBeOnTheScreen();
  expect(getButton('Run Tuesday Tempo')).toBeDisabled();
});

test('the card starts a run', async () => {
  const { advanceClock, services } = await renderApp({ sessions: [session] });

  await pressButton('Run Tuesday Tempo');
  await advanceClock(0);

  expect(services.music.getCurrentTrack()?.id).toBe('A');
});

test('a double tap on Start from scratch creates one session', async () => {
  await renderApp();
  await pressButton('Create');

  await doubleTapButton('Start from scratch');
  await typeName('Session name', 'Spin');
  await pressButton('Back');

  expect(getButtonTitles(CARD_LABEL)).toEqual(['Spin']);
});

test('a double tap on Duplicate creates one copy', async () => {
  await renderApp({ sessions: [session] });
  await pressButton('Options for Tuesday Tempo');

  await doubleTapButton('Duplicate');

  expect(getButtonTitles(CARD_LABEL).sort()).toEqual([
    'Tuesday Tempo',
    'Tuesday Tempo copy',
  ]);
});

test('a confirmed deletion removes the session', async () => {
  await renderApp({ sessions: [session] });
  await pressButton('Options for Tuesday Tempo');
  await pressButton('Delete');

  await pressButton('Delete session');

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});

test('a cancelled deletion keeps the session', async () => {
  await renderApp({ sessions: [session] });
  await pressButton('Options for Tuesday Tempo');
  await pressButton('Delete');

  await pressButton('Cancel');

  expect(getButtonTitles(CARD_LABEL)).toEqual(['Tuesday Tempo']);
});

test('without a subscription, a banner explains why Run is disabled', async () => {
  const services = createTestServices();
  services.music.configure({ subscriptionStatus: 'inactive' });

  await renderApp({ services, sessions: [session] });

  expect(screen.getByText('No subscription')).toBeOnTheScreen();
  expect(getButton('Run Tuesday Tempo')).toBeDisabled();
});

test('offline, a banner appears and Run stays enabled', async () => {
  const { services } = await renderApp({ sessions: [session] });

  await act(async () => services.network.setOnline(false));

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(getButton('Run Tuesday Tempo')).toBeEnabled();
});

test('an unreadable session keeps its name, and Retry brings it back', async () => {
  const { relaunch, services } = await renderApp({ sessions: [session] });
  services.keyValueStore.failReads(key => key.includes('/sessions/'));
  await relaunch();
  await screen.findByText(/can’t be read right now/);
  services.keyValueStore.failReads(() => false);

  await pressButton('Retry Tuesday Tempo');

  expect(getButton('Run Tuesday Tempo')).toBeEnabled();
});

test('a failed listing is shown as an error, and not as an empty list', async () => {
  const services = createTestServices();
  services.keyValueStore.getAllKeys = () =>
    Promise.reject(new Error('I/O error'));

  await renderApp({ services });

  expect(screen.getByText('Couldn’t load your sessions')).toBeOnTheScreen();
  expect(screen.queryByText('No sessions yet')).toBeNull();
});

test('Pin moves a session to the top', async () => {
  await renderApp({ sessions: createSessions(['Hills', 'Spin']) });
  await pressButton('Options for Spin');

  await pressButton('Pin');

  expect(getRowIndex(/^Spin, pinned,/)).toBe(0);
});

test('Unpin returns a session to its position', async () => {
  const [hills, spin] = createSessions(['Hills', 'Spin']);
  await renderApp({ sessions: [hills, { ...spin, isPinned: true }] });
  await pressButton('Options for Spin');

  await pressButton('Unpin');

  expect(getRowIndex(/^Spin, 1 block/)).toBe(1);
});

describe('search', () => {
  const names = [
    'Côte Repeats',
    'Hills',
    'Spin',
    'Core',
    'Row',
    'Yoga',
    'Swim',
  ];

  const typeQuery = (query: string) =>
    act(async () =>
      fireEvent.changeText(screen.getByLabelText('Search sessions'), query),
    );

  test('is absent with six sessions', async () => {
    await renderApp({ sessions: createSessions(names.slice(0, 6)) });

    expect(screen.queryByLabelText('Search sessions')).toBeNull();
  });

  test('comes with compact rows that keep the block count', async () => {
    await renderApp({ sessions: createSessions(names) });

    expect(screen.getAllByText(/^\d+\sblocks? · ≈/)).toHaveLength(names.length);
  });

  test('ignores case, accents, spaces and word order', async () => {
    await renderApp({ sessions: createSessions(names) });

    await typeQuery(' REP  cote ');

    expect(getButtonTitles(CARD_LABEL)).toEqual(['Côte Repeats']);
  });

  test('offers all sessions when none matches', async () => {
    await renderApp({ sessions: createSessions(names) });
    await typeQuery('squash');

    await pressButton('Show all sessions');

    expect(getButton('Run Hills')).toBeOnTheScreen();
  });

  test('is cleared when a session is added', async () => {
    await renderApp({ sessions: createSessions(names) });
    await typeQuery('hills');
    await pressButton('Options for Hills');

    await pressButton('Duplicate');

    expect(screen.getByLabelText('Search sessions')).toHaveDisplayValue('');
  });

  test('ends when a deletion leaves six sessions', async () => {
    await renderApp({ sessions: createSessions(names) });
    await typeQuery('hills');
    await pressButton('Options for Hills');
    await pressButton('Delete');

    await pressButton('Delete session');

    expect(getButton('Run Spin')).toBeOnTheScreen();
  });
});
