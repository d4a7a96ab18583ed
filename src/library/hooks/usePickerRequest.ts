import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppModules } from '../../contexts/AppModulesContext';
import type { PickerRequest } from '../pickerRequests';

/** The request that opened the Library Picker. Leaving the screen cancels it. */
export function usePickerRequest(): PickerRequest {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const { pickerRequests } = useAppModules().library;
  const [request] = useState(pickerRequests.getRequest);
  if (request === null) {
    throw new Error('LibraryPicker must be opened with useLibraryPicker');
  }

  useEffect(() => {
    const cancelRequest = (): void =>
      pickerRequests.closeRequest(request, null);
    // The screen unmounts only after its animation. It also loses the focus,
    // and stays open, when a run that starts on the watch covers it.
    const unsubscribe = navigation.addListener('blur', () => {
      const routes = navigation.getState()?.routes ?? [];
      if (!routes.some(route => route.key === routeKey)) cancelRequest();
    });
    return () => {
      unsubscribe();
      cancelRequest();
    };
  }, [navigation, pickerRequests, request, routeKey]);

  return request;
}
