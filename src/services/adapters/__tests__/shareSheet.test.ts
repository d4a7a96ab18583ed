import { shareAsync } from 'expo-sharing';

import createConfig from '../../../../app.config';
import { shareSheet } from '../shareSheet';

jest.mock('expo-sharing');

test('shares a session file with the type that the app declares', async () => {
  const [declaration] =
    createConfig().ios!.infoPlist!.UTExportedTypeDeclarations;

  await shareSheet.shareSessionFile('file:///caches/Plan.splitbeat');

  expect(shareAsync).toHaveBeenCalledWith('file:///caches/Plan.splitbeat', {
    UTI: declaration.UTTypeIdentifier,
  });
});
