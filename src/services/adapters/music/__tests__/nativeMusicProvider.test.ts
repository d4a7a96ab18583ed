import { catalog, createHarness } from './musicHarness';

describe('access', () => {
  test('is authorized after a request', async () => {
    const { music } = createHarness({ authorizationStatus: 'notDetermined' });

    expect(await music.requestAuthorization()).toBe('authorized');
  });

  test('to a restricted library is denied', async () => {
    const { music } = createHarness({ authorizationStatus: 'restricted' });

    expect(await music.requestAuthorization()).toBe('denied');
  });
});

describe('the subscription', () => {
  test.each(['active', 'inactive'] as const)(
    'is reported as %s',
    async subscriptionStatus => {
      const { music } = createHarness({ subscriptionStatus });

      expect(await music.getSubscriptionStatus()).toBe(subscriptionStatus);
    },
  );

  test('is unknown while offline', async () => {
    const { music, network } = createHarness();
    network.setOnline(false);

    expect(await music.getSubscriptionStatus()).toBe('unknown');
  });

  test('is unknown if it is reported as inactive offline', async () => {
    const { music, nativeModule, network } = createHarness();
    jest.spyOn(nativeModule, 'canPlayCatalogContent').mockResolvedValue(false);
    network.setOnline(false);

    expect(await music.getSubscriptionStatus()).toBe('unknown');
  });

  test('emits subscriptionLost once when it ends', async () => {
    const { advanceSec, music } = createHarness();
    const listener = jest.fn();
    music.subscribe(listener);
    await music.getSubscriptionStatus();

    music.configure({ subscriptionStatus: 'inactive' });
    await advanceSec(1);
    await music.getSubscriptionStatus();

    expect(listener.mock.calls).toEqual([[{ type: 'subscriptionLost' }]]);
  });
});

describe('the library', () => {
  test('pages with no gap and no empty last page', async () => {
    const { music } = createHarness();

    const firstPage = await music.searchSongs('', 0, 4);
    const lastPage = await music.searchSongs('', 4, 4);

    expect([...firstPage.items, ...lastPage.items]).toEqual(catalog.tracks);
    expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
  });

  test('finds a playlist by a query with surrounding spaces', async () => {
    const { music } = createHarness();

    expect(await music.searchPlaylists(' tempo ', 0, 50)).toEqual({
      items: [{ id: 'tempo', name: 'Tempo' }],
      hasMore: false,
    });
  });

  test('lists the tracks of a playlist in order, with duplicates', async () => {
    const tracks = await createHarness().music.getPlaylistTracks('tempo');

    expect(tracks?.map(({ id }) => id)).toEqual(['C', 'A', 'C']);
  });

  test('resolves a deleted playlist to null', async () => {
    expect(await createHarness().music.getPlaylistTracks('deleted')).toBeNull();
  });

  test('resolves the artwork of an unknown track to null', async () => {
    expect(
      await createHarness().music.resolveArtwork('unknown', 120),
    ).toBeNull();
  });
});
