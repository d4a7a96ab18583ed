import {
  catalog,
  createAdapterHarness,
  createFakeHarness,
} from './musicHarness';

describe.each([
  ['fake provider', createFakeHarness],
  ['adapter', () => createAdapterHarness()],
])('MusicLibrary contract: %s', (_name, createHarness) => {
  it('reports the authorization after a request', async () => {
    const { music, system } = createHarness();
    system.configure({ authorizationStatus: 'notDetermined' });
    expect(await music.getAuthorizationStatus()).toBe('notDetermined');

    expect(await music.requestAuthorization()).toBe('authorized');
  });

  it.each(['active', 'inactive'] as const)(
    'reports an %s subscription',
    async subscriptionStatus => {
      const { music, system } = createHarness();
      system.configure({ subscriptionStatus });

      expect(await music.getSubscriptionStatus()).toBe(subscriptionStatus);
    },
  );

  it('reports an unknown subscription while offline', async () => {
    const { music, network } = createHarness();
    network.setOnline(false);

    expect(await music.getSubscriptionStatus()).toBe('unknown');
  });

  it('emits subscriptionLost once when the subscription ends', async () => {
    const { music, system, events, advanceSec } = createHarness();
    await music.getSubscriptionStatus();

    system.configure({ subscriptionStatus: 'inactive' });
    await advanceSec(1);
    await music.getSubscriptionStatus();

    expect(events).toEqual([{ type: 'subscriptionLost' }]);
  });

  it('pages through the library with no gap and no empty last page', async () => {
    const { music } = createHarness();

    const firstPage = await music.searchSongs('', 0, 4);
    const lastPage = await music.searchSongs('', 4, 4);

    expect([...firstPage.items, ...lastPage.items]).toEqual(catalog.tracks);
    expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
  });

  it('finds a playlist by a query with surrounding spaces', async () => {
    const { music } = createHarness();

    expect(await music.searchPlaylists(' tempo ', 0, 50)).toEqual({
      items: [{ id: 'tempo', name: 'Tempo' }],
      hasMore: false,
    });
  });

  it('lists the tracks of a playlist in order, with duplicates', async () => {
    const { music } = createHarness();

    const tracks = await music.getPlaylistTracks('tempo');

    expect(tracks?.map(({ id }) => id)).toEqual(['C', 'A', 'C']);
  });

  it('resolves a deleted playlist to null', async () => {
    const { music } = createHarness();

    expect(await music.getPlaylistTracks('deleted')).toBeNull();
  });

  it('resolves the artwork of an unknown track to null', async () => {
    const { music } = createHarness();

    expect(await music.resolveArtwork('unknown', 120)).toBeNull();
  });
});
