import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import type { ComponentType } from 'react';

import { speech } from '../../src/services/adapters/speech';
import { createTones } from '../../src/services/adapters/tones';
import type { TextFile } from '../fakeFileStore';
import { ControlsDrawer } from '../preview/components/ControlsDrawer';
import { PhoneScreen } from '../preview/components/PhoneScreen';
import { makeCuesAudible } from '../preview/makeCuesAudible';
import { createPreview } from '../preview/preview';

async function pickDeviceFile(): Promise<TextFile | null> {
  const { result: file } = await File.pickFileAsync({
    mimeTypes: '*/*',
  });
  return file && { name: file.name, content: await file.text() };
}

/** The root component in a development build. */
export function createDeviceRoot(): ComponentType {
  const preview = createPreview(AsyncStorage);
  preview.device.files.setPicker(pickDeviceFile);
  makeCuesAudible(preview, { ...speech, ...createTones() });
  void preview.start();

  return function DevicePhone() {
    return (
      <PhoneScreen preview={preview}>
        <ControlsDrawer preview={preview} pickFile={pickDeviceFile} />
      </PhoneScreen>
    );
  };
}
