import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';

import { startTestModules } from '../../../dev/testing/startTestModules';
import { createTestTrack } from '../../../dev/testing/testData';
import { createTestServices } from '../../../dev/testing/testServices';
import { Artwork } from '../Artwork';
import { ArtworkMosaic } from '../ArtworkMosaic';
import { renderComponent } from './renderComponent';

const createArtwork = (trackId: string) => (
  <Artwork size={48} track={createTestTrack(trackId)} />
);

const getImageUris = () =>
  screen.UNSAFE_queryAllByType(Image).map(image => image.props.source.uri);

/** Each request stays pending until the test calls `answerRequest`. */
function createArtworkService() {
  const services = createTestServices();
  const resolversByTrackId = new Map<string, (uri: string) => void>();
  const resolveArtwork = jest
    .spyOn(services.music, 'resolveArtwork')
    .mockImplementation(
      trackId =>
        new Promise(resolve => resolversByTrackId.set(trackId, resolve)),
    );
  const answerRequest = (trackId: string) =>
    act(async () => resolversByTrackId.get(trackId)?.(`cover://${trackId}`));
  return { services, resolveArtwork, answerRequest };
}

test('drops the previous cover when a row is recycled', async () => {
  const { services, answerRequest } = createArtworkService();
  renderComponent(createArtwork('A'), services);
  await answerRequest('A');

  screen.rerender(createArtwork('B'));

  expect(getImageUris()).toEqual([]);
});

test('ignores a late response for the previous track', async () => {
  const { services, answerRequest } = createArtworkService();
  renderComponent(createArtwork('A'), services);
  screen.rerender(createArtwork('B'));

  await answerRequest('B');
  await answerRequest('A');

  expect(getImageUris()).toEqual(['cover://B']);
});

test('shows a cached cover at once after a remount', async () => {
  const { services, answerRequest } = createArtworkService();
  renderComponent(createArtwork('A'), services);
  await answerRequest('A');
  screen.unmount();

  renderComponent(createArtwork('A'), services);

  expect(getImageUris()).toEqual(['cover://A']);
});

test('shows no placeholder while a cover loads', () => {
  const { services } = createArtworkService();

  renderComponent(createArtwork('A'), services);

  expect(screen.UNSAFE_queryAllByType(LinearGradient)).toEqual([]);
});

test('shows the placeholder when the request for a cover fails', async () => {
  const { services, resolveArtwork } = createArtworkService();
  resolveArtwork.mockRejectedValue(new Error('offline'));

  renderComponent(createArtwork('A'), services);
  await act(async () => undefined);

  expect(screen.UNSAFE_getAllByType(LinearGradient)).toHaveLength(1);
});

test('shows the placeholder when a cover fails to load', async () => {
  const { services, answerRequest } = createArtworkService();
  renderComponent(createArtwork('A'), services);
  await answerRequest('A');

  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  expect(screen.UNSAFE_getAllByType(LinearGradient)).toHaveLength(1);
});

test('shows the next cover in a recycled row whose cover failed', async () => {
  const { services, answerRequest } = createArtworkService();
  renderComponent(createArtwork('A'), services);
  await answerRequest('A');
  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  screen.rerender(createArtwork('B'));
  await answerRequest('B');

  expect(getImageUris()).toEqual(['cover://B']);
});

test('requests a cover again after all data was deleted', async () => {
  const { services, resolveArtwork, answerRequest } = createArtworkService();
  const { deleteAllData } = await startTestModules(services);
  renderComponent(createArtwork('A'), services);
  await answerRequest('A');
  screen.unmount();

  await deleteAllData();
  renderComponent(createArtwork('A'), services);

  expect(resolveArtwork).toHaveBeenCalledTimes(2);
});

test('a mosaic requests the first track of the first four albums', () => {
  const { services, resolveArtwork } = createArtworkService();
  const tracks = [...'ABCDEF'].map(id =>
    createTestTrack(id, id === 'B' ? { album: 'Album A' } : {}),
  );

  renderComponent(<ArtworkMosaic size={60} tracks={tracks} />, services);

  expect(resolveArtwork.mock.calls.map(([id]) => id)).toEqual([...'ACDE']);
});

test('a small mosaic shows only the first cover', () => {
  const { services, resolveArtwork } = createArtworkService();
  const tracks = [...'ABCD'].map(id => createTestTrack(id));

  renderComponent(<ArtworkMosaic size={44} tracks={tracks} />, services);

  expect(resolveArtwork.mock.calls.map(([id]) => id)).toEqual(['A']);
});
