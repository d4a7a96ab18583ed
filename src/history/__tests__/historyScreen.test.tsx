import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';
import { createTestRun } from '../../../dev/testing/testRuns';
import { createTestServices } from '../../../dev/testing/testServices';
import type { RunRecord } from '../models/runRecord';

const legDay = createTestRun([{ plays: ['A', 'B'] }], {
  id: 'leg-day',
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

it('invites a first run while it is empty', async () => {
  await openHistory([]);

  expect(
    await screen.findByText('Run a session to see it here'),
  ).toBeOnTheScreen();
});

it('lists the runs newest first under their months', async () => {
  await openHistory([legDay, createTestRun()]);

  expect(getRunLabels()).toEqual([
    'Tuesday Tempo, Tuesday 5 January, 4:00',
    'Leg Day, Saturday 26 December, 8:00',
  ]);
  expect(screen.getByText('January 2027')).toBeOnTheScreen();
  expect(screen.getByText('December 2026')).toBeOnTheScreen();
});

it('sums only the current week', async () => {
  await openHistory([legDay, createTestRun()]);

  expect(screen.getByLabelText('This week: 4 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tuesday 4 min')).toBeOnTheScreen();
});

it('labels a replay', async () => {
  await openHistory([{ ...legDay, replayOfRunId: 'source' }]);

  expect(screen.getByText('Replay')).toBeOnTheScreen();
});

it('deletes a run after confirmation', async () => {
  const { relaunch } = await openHistory([legDay, createTestRun()]);

  fireEvent(screen.getByRole('button', { name: /^Leg Day/ }), 'longPress');
  await pressButton('Delete');
  await relaunch();
  await pressButton('History');

  expect(getRunLabels()).toEqual(['Tuesday Tempo, Tuesday 5 January, 4:00']);
});

it('keeps a run when the confirmation is cancelled', async () => {
  await openHistory([legDay]);

  fireEvent(screen.getByRole('button', { name: /^Leg Day/ }), 'longPress');
  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: /^Leg Day/ })).toBeEnabled();
});

it('D1: shows the count of unreadable runs above the readable ones', async () => {
  await openHistoryWithUnreadableRun();

  expect(screen.getByText('1 run couldn’t be read')).toBeOnTheScreen();
  expect(getRunLabels()).toHaveLength(1);
});

it('D1: lists an unreadable run again after a successful retry', async () => {
  const { services } = await openHistoryWithUnreadableRun();
  services.keyValueStore.failReads(() => false);

  await pressButton('Options');
  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: /^Leg Day/ })).toBeEnabled();
});

it('deletes the unreadable runs after confirmation', async () => {
  const { services } = await openHistoryWithUnreadableRun();

  await pressButton('Options');
  await pressButton('Delete 1 run');
  await pressButton('Delete');

  expect([...services.keyValueStore.items.keys()].join()).not.toContain(
    'leg-day',
  );
});

it('D1: offers a retry when storage cannot be listed', async () => {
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
