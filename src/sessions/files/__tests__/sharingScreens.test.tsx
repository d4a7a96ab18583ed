import { act, screen } from '@testing-library/react-native';

import type { Catalog } from '../../../../dev/catalog';
import { pressButton } from '../../../../dev/testing/pressButton';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createTestSession } from '../../../../dev/testing/testData';
import { createTestServices } from '../../../../dev/testing/testServices';
import { doubleTapButton, getButtonTitles } from '../../__tests__/editorSteps';
import { createCatalog, senderFileText, senderSession } from './testPlans';

const planFile = { name: 'Track Night.splitbeat', content: senderFileText };
const receiverCatalog = createCatalog('mine-');
const catalogWithoutB = {
  ...receiverCatalog,
  tracks: receiverCatalog.tracks.filter(({ id }) => id !== 'mine-B'),
};

const getSessionNames = () => getButtonTitles(/Not run yet$/).sort();

async function openShareMenu(session = senderSession) {
  const services = createTestServices({ catalog: createCatalog('sender-') });
  await renderApp({ services, sessions: [session] });
  await pressButton(`Options for ${session.name}`);
  await pressButton('Share plan');
  return services;
}

async function openFile(file = planFile, catalog: Catalog = receiverCatalog) {
  const services = createTestServices({ catalog });
  const app = await renderApp({ services, sessions: [] });
  await act(async () => services.files.openFile(file));
  return app;
}

describe('Share plan', () => {
  test('sends a .splitbeat file', async () => {
    const { shareSheet } = await openShareMenu();

    await pressButton('As a Splitbeat file');

    expect(shareSheet.sharedItems).toEqual([
      {
        kind: 'file',
        uri: 'file:///caches/Track Night.splitbeat',
        content: senderFileText,
      },
    ]);
  });

  test('sends text', async () => {
    const { shareSheet } = await openShareMenu();

    await pressButton('As text');

    expect(shareSheet.sharedItems).toEqual([
      { kind: 'text', content: expect.stringContaining('3 rounds of:') },
    ]);
  });

  test('shows a failed write', async () => {
    const { files } = await openShareMenu();
    files.writeTextFile = () => Promise.reject(new Error('Disk full'));

    await pressButton('As a Splitbeat file');

    expect(screen.getByText('Couldn’t share this plan.')).toBeOnTheScreen();
  });

  test('is disabled, with the reason, for an incomplete session', async () => {
    await renderApp({ sessions: [createTestSession([{ trackIds: [] }])] });

    await pressButton('Options for Tuesday Tempo');

    expect(
      screen.getByRole('button', { name: 'Share plan', disabled: true }),
    ).toHaveTextContent(/1 block to fix/);
  });
});

describe('Import', () => {
  test('a session exported on one library plays the same tracks on another', async () => {
    const session = createTestSession([
      { endRule: 'songCount', endValue: 2, trackIds: ['sender-Q', 'sender-A'] },
      {
        endRule: 'songCount',
        endValue: 2,
        type: 'playlist',
        playlistId: 'sender-calm',
      },
    ]);
    const { shareSheet } = await openShareMenu(session);
    await pressButton('As a Splitbeat file');
    screen.unmount();
    const { advanceClock, services } = await openFile(
      { name: 'Plan.splitbeat', content: shareSheet.sharedItems[0].content },
      { ...receiverCatalog, playlists: [] },
    );
    await pressButton('Import session');

    await pressButton('Run');
    await advanceClock(10_000);
    const playedIds = [services.music.getCurrentTrack()?.id];
    while (playedIds.length < 4) {
      await advanceClock(240_000);
      playedIds.push(services.music.getCurrentTrack()?.id);
    }

    expect(playedIds).toEqual(['mine-Q', 'mine-A', 'mine-X', 'mine-Y']);
  });

  test('opens a file that is picked on the New session screen', async () => {
    const services = createTestServices({ catalog: receiverCatalog });
    services.files.setPicker(async () => planFile);
    await renderApp({ services, sessions: [] });
    await pressButton('Create');

    await pressButton('Import a plan');

    expect(await screen.findByText('4 of 4 songs found')).toBeOnTheScreen();
  });

  test('shows which tracks were not found', async () => {
    await openFile(planFile, catalogWithoutB);

    expect(await screen.findByText('3 of 4 songs found')).toBeOnTheScreen();
    expect(screen.getByText('Song B')).toBeOnTheScreen();
  });

  test('Check again finds a track that was added to the library', async () => {
    const { services } = await openFile(planFile, catalogWithoutB);
    services.music.setCatalog(receiverCatalog);

    await pressButton('Check again');

    expect(await screen.findByText('4 of 4 songs found')).toBeOnTheScreen();
  });

  test('saves nothing when it is closed', async () => {
    await openFile();
    await screen.findByText('4 of 4 songs found');

    await pressButton('Close');

    expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
  });

  test('always makes a new session', async () => {
    const services = createTestServices({ catalog: createCatalog('sender-') });
    await renderApp({ services, sessions: [senderSession] });
    await act(async () => services.files.openFile(planFile));

    await doubleTapButton('Import session');
    await pressButton('Back');

    expect(getSessionNames()).toEqual(['Track Night', 'Track Night 2']);
  });

  test('names the problem of a damaged file, and offers no import', async () => {
    await openFile({ ...planFile, content: senderFileText.slice(0, 200) });

    expect(await screen.findByText('This file is damaged')).toBeOnTheScreen();
    expect(screen.queryByText('Import session')).toBeNull();
  });

  test('shows a failed read', async () => {
    const services = createTestServices();
    services.files.readTextFile = () => Promise.reject(new Error('I/O error'));
    services.files.openFile(planFile);

    await renderApp({ services });

    expect(
      await screen.findByText('Couldn’t open this file'),
    ).toBeOnTheScreen();
  });

  test('waits for a library that could not be read, instead of leaving out its tracks', async () => {
    const services = createTestServices({ catalog: receiverCatalog });
    services.music.configure({ failsRequests: true });
    services.files.openFile(planFile);
    await renderApp({ services });
    await screen.findByText('Couldn’t read your library');
    services.music.configure({ failsRequests: false });

    await pressButton('Retry');

    expect(await screen.findByText('4 of 4 songs found')).toBeOnTheScreen();
  });

  test('a file that launches a fresh install is imported after access is allowed', async () => {
    const services = createTestServices({ catalog: receiverCatalog });
    services.music.configure({ authorizationStatus: 'notDetermined' });
    services.files.openFile(planFile);
    await renderApp({ services });
    await screen.findByText('Find the songs');

    await pressButton('Allow library access');
    await pressButton('Import session');
    await pressButton('Back');

    expect(getSessionNames()).toEqual(['Track Night']);
  });
});
