import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '../../components/EmptyState';
import { useAppModules } from '../../contexts/AppModulesContext';
import { createListItems } from '../models/songListItems';
import { SongListRow } from './SongListRow';

export function UpNextList(): ReactElement {
  const { playback } = useAppModules();
  const run = useStore(playback.store, state => state.run);
  const items = run ? createListItems(run, run.cursor.entryIndex + 1) : [];

  if (items.length === 0) {
    return (
      <EmptyState
        icon="playlist-check"
        illustration="tracks"
        title="This is the last song"
        message="Your summary opens when it ends."
      />
    );
  }
  return (
    <FlashList
      data={items}
      getItemType={item => item.type}
      indicatorStyle="white"
      keyExtractor={item => item.key}
      renderItem={({ item }) => <SongListRow item={item} />}
    />
  );
}
