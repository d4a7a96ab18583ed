import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useAppModules } from '../../contexts/AppModulesContext';
import type { PickerRequest, TrackRequest } from '../pickerRequests';

/** Each method resolves to null if the picker is dismissed. Every id resolves through `lookup`. */
interface LibraryPicker {
  /** Resolves to the tracks to add, in the order of their selection. */
  pickTracks(request: TrackRequest): Promise<string[] | null>;
  pickPlaylist(selectedPlaylistId: string | null): Promise<string | null>;
}

export function useLibraryPicker(): LibraryPicker {
  const navigation = useNavigation();
  const { pickerRequests } = useAppModules().library;

  return useMemo(() => {
    async function openPicker(
      request: PickerRequest,
    ): Promise<string[] | null> {
      const ids = pickerRequests.openRequest(request);
      navigation.navigate('LibraryPicker');
      return ids;
    }

    return {
      pickTracks: request => openPicker({ kind: 'tracks', ...request }),
      pickPlaylist: async selectedPlaylistId =>
        (await openPicker({ kind: 'playlist', selectedPlaylistId }))?.[0] ??
        null,
    };
  }, [navigation, pickerRequests]);
}
