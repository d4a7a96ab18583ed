import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { createTestRun } from '../../../dev/testing/testRuns';
import { createTestServices } from '../../../dev/testing/testServices';
import type { RunRecord } from '../models/runRecord';

const legDay = createTestRun([{ plays: ['A', 'B'] }], {
  id: 'leg-day',
  sessionId: 'leg-day-session',
  sessionName: 'Leg Day',
  startedAt: new Date(2026, 11, 26, 18).getTime(),
});

async function openHistory(runs: RunRecord[]) {
  const app = await renderApp({ runs });
  await pressButton('History');
  return app;
}

async function openHistoryWithUnreadableRun() {
  const app = await renderApp({ runs: [createTestRun(), legDay] });
  app.services.keyValueStore.failReads(key => /runIndex|leg-day/.test(key));
  await app.relaunch();
  await pressButton('History');
  return app;
}

const getRunLabels = () =>
  screen
    .queryAllByRole('button', { name: /, \d+:\d\d$/ })
    .map(
      button => button.props.accessibilityLabel ?? button.props['aria-label'],
    );

test('invites a first run while it is empty', async () => {
  await openHistory([]);

  expect(
    await screen.findByText('Run a session to see it here'),
  ).toBeOnTheScreen();
});

test('lists the runs newest first under their months', async () => {
  await openHistory([legDay, createTestRun()]);

  expect(getRunLabels()).toEqual([
    'Tuesday Tempo, Tuesday 5 January at 06:42, 4:00',
    'Leg Day, Saturday 26 December at 18:00, 8:00',
  ]);
  expect(screen.getByText('January 2027')).toBeOnTheScreen();
  expect(screen.getByText('December 2026')).toBeOnTheScreen();
});

test('sums only the current week', async () => {
  await openHistory([legDay, createTestRun()]);

  expect(screen.getByLabelText('This week: 4 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tuesday 4 min')).toBeOnTheScreen();
});

test('tells two runs of one day apart by their times', async () => {
  const startedAt = new Date(2027, 0, 5, 5, 10).getTime();

  await openHistory([
    createTestRun(),
    createTestRun(undefined, { id: 'early', startedAt }),
  ]);

  expect(screen.getByText('Tue 5 06:42')).toBeOnTheScreen();
  expect(screen.getByText('Tue 5 05:10')).toBeOnTheScreen();
});

test('follows a change of the phone to US conventions', async () => {
  const { services } = await openHistory([createTestRun()]);

  act(() => services.locale.setRegion('US'));

  expect(getRunLabels()).toEqual([
    'Tuesday Tempo, Tuesday, January 5 at 6:42 AM, 4:00',
  ]);
});

test('goes back through the weeks as far as the oldest run', async () => {
  await openHistory([legDay, createTestRun()]);

  await pressButton('Previous week');
  await pressButton('Previous week');

  expect(
    screen.getByLabelText('21 Dec – 27 Dec 2026: 8 min'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
});

describe('filters', () => {
  test('lists only the starred runs', async () => {
    await openHistory([{ ...legDay, isStarred: true }, createTestRun()]);

    await pressButton('Starred');

    expect(getRunLabels()).toEqual([
      expect.stringMatching(/^Leg Day, Starred/),
    ]);
  });

  test('lists and sums only the runs of the chosen session', async () => {
    await openHistory([legDay, createTestRun()]);

    await pressButton('All sessions');
    await pressButton('Leg Day');

    expect(getRunLabels()).toEqual([expect.stringMatching(/^Leg Day/)]);
    expect(screen.getByLabelText('This week: 0 min')).toBeOnTheScreen();
  });

  test('offers every run when none is starred', async () => {
    await openHistory([legDay, createTestRun()]);
    await pressButton('Starred');
    expect(screen.getByText('No starred runs')).toBeOnTheScreen();

    await pressButton('Show all runs');

    expect(getRunLabels()).toHaveLength(2);
  });
});

test('marks the card of a run whose record is damaged', async () => {
  const { services } = await renderApp({ runs: [createTestRun()] });
  services.keyValueStore.failReads(key => key.includes('/runs/'));

  await pressButton('History');

  expect(await screen.findByText('Unreadable')).toBeOnTheScreen();
});

test('labels a replay', async () => {
  await openHistory([{ ...legDay, replayOfRunId: 'source' }]);

  expect(screen.getByText('Replay')).toBeOnTheScreen();
});

test('deletes a run after confirmation', async () => {
  const { relaunch } = await openHistory([legDay, createTestRun()]);

  fireEvent(screen.getByRole('button', { name: /^Leg Day/ }), 'longPress');
  await pressButton('Delete');
  await relaunch();
  await pressButton('History');

  expect(getRunLabels()).toEqual([
    'Tuesday Tempo, Tuesday 5 January at 06:42, 4:00',
  ]);
});

test('keeps a run when the confirmation is cancelled', async () => {
  await openHistory([legDay]);

  fireEvent(screen.getByRole('button', { name: /^Leg Day/ }), 'longPress');
  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: /^Leg Day/ })).toBeEnabled();
});

test('shows the count of unreadable runs above the readable ones', async () => {
  await openHistoryWithUnreadableRun();

  expect(screen.getByText('1 run couldn’t be read')).toBeOnTheScreen();
  expect(getRunLabels()).toHaveLength(1);
});

test('lists an unreadable run again after a successful retry', async () => {
  const { services } = await openHistoryWithUnreadableRun();
  services.keyValueStore.failReads(() => false);

  await pressButton('Options');
  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: /^Leg Day/ })).toBeEnabled();
});

test('deletes the unreadable runs after confirmation', async () => {
  const { services } = await openHistoryWithUnreadableRun();

  await pressButton('Options');
  await pressButton('Delete 1 run');
  await pressButton('Delete');

  expect([...services.keyValueStore.items.keys()].join()).not.toContain(
    'leg-day',
  );
});

test('offers a retry when storage cannot be listed', async () => {
  const services = createTestServices();
  const { relaunch } = await renderApp({ services, runs: [legDay] });
  const getAllKeys = jest
    .spyOn(services.keyValueStore, 'getAllKeys')
    .mockRejectedValue(new Error('getAllKeys failed'));
  await relaunch();
  await pressButton('History');
  getAllKeys.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: /^Leg Day/ })).toBeEnabled();
});
