import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Catalog } from '../../../dev/catalog';
import { pressButton } from '../../../dev/testing/pressButton';
import { testTracks } from '../../../dev/testing/testData';
import {
  createTestServices,
  type TestServices,
} from '../../../dev/testing/testServices';
import {
  openBlockEditor,
  pressControl,
} from '../../sessions/__tests__/editorSteps';
import type { Block } from '../../sessions/models/session';

const climb = { id: 'climb', name: 'Climb', trackIds: ['C', 'A', 'B'] };
const sprint = { id: 'sprint', name: 'Sprint', trackIds: ['D'] };

export function createServices({
  tracks = testTracks.slice(0, 4),
  playlists = [sprint, climb],
}: Partial<Catalog> = {}): TestServices {
  return createTestServices({ catalog: { tracks, playlists } });
}

export async function openTrackPicker(
  services = createServices(),
  block: Partial<Block> = { trackIds: [] },
) {
  const app = await openBlockEditor(block, services);
  if (block.trackIds?.length) await pressButton(/Edit$/);
  await pressButton(/^Add songs/i);
  await screen.findByRole('heading', { name: 'Library' });
  return app;
}

export async function openPlaylistPicker(services = createServices()) {
  await openBlockEditor({ type: 'playlist', trackIds: [] }, services);
  await pressButton(/^Choose a playlist/);
}

export const pressOption = (
  role: 'checkbox' | 'radio' | 'tab',
  title: string,
): Promise<void> => pressControl(role, new RegExp(`^${title}`));

/** Resolves once the local results follow `query`. */
export async function typeQuery(query: string): Promise<void> {
  await act(async () =>
    fireEvent.changeText(screen.getByRole('searchbox'), query),
  );
  await act(() => new Promise(resolve => setTimeout(resolve, 0)));
}

export const getTitles = (role: 'checkbox' | 'radio'): string[] =>
  screen
    .queryAllByRole(role)
    .map(option => option.props.accessibilityLabel.split(',')[0]);

export const expectTitles = (titles: string[]): Promise<void> =>
  waitFor(() => expect(getTitles('checkbox')).toEqual(titles));

export const findSummary = (text: string) =>
  screen.findByRole('button', { name: `Review selection, ${text}` });
