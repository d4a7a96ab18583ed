import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import type { ComponentType } from 'react';

import { ControlsDrawer } from '../preview/components/ControlsDrawer';
import { PhoneScreen } from '../preview/components/PhoneScreen';
import { createPreview, type TextFile } from '../preview/preview';

async function pickDeviceFile(): Promise<TextFile | null> {
  const { result: file } = await File.pickFileAsync({
    mimeTypes: ['application/json'],
  });
  return file && { name: file.name, content: await file.text() };
}

/** The root component in a development build. */
export function createDeviceRoot(): ComponentType {
  const preview = createPreview(AsyncStorage);
  void preview.start();

  return function DevicePhone() {
    return (
      <PhoneScreen preview={preview}>
        <ControlsDrawer preview={preview} pickFile={pickDeviceFile} />
      </PhoneScreen>
    );
  };
}
