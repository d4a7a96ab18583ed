import Constants from 'expo-constants';

import createConfig from '../../../../app.config';
import { createTestServices } from '../../../../dev/testing/testServices';
import { createProductionServices } from '../productionServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-constants', () => ({}));
// These two packages throw at import without their native code.
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({ HapticFeedbackTypes: {} }));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  requireNativeModule: (name: string) =>
    name.startsWith('Splitbeat')
      ? { addListener: jest.fn() }
      : jest.requireActual('expo').requireNativeModule(name),
}));

/** Creates the services of a build that was made with `environment`. */
function createBuildServices(environment: Record<string, string>) {
  jest.replaceProperty(process, 'env', { ...process.env, ...environment });
  Object.assign(Constants, { expoConfig: createConfig() });
  return createProductionServices();
}

beforeAll(() => {
  Object.assign(globalThis, {
    ErrorUtils: { getGlobalHandler: jest.fn(), setGlobalHandler: jest.fn() },
    HermesInternal: { enablePromiseRejectionTracker: jest.fn() },
  });
});

test('supplies every service that the tests replace with a fake', () => {
  const services = createBuildServices({});

  const suppliedNames = Object.entries(services)
    .filter(([, service]) => service !== undefined)
    .map(([name]) => name);
  expect(suppliedNames.sort()).toEqual(
    Object.keys(createTestServices()).sort(),
  );
});

test('has no backup service in a build without BACKUP_URL', () => {
  expect(createBuildServices({ BACKUP_URL: '' }).backupEndpoint).toBeNull();
});

test('uses the addresses of the build', () => {
  const services = createBuildServices({
    BACKUP_URL: 'https://backups.example.com/',
    PRIVACY_POLICY_URL: 'https://example.com/privacy',
  });

  expect(services).toMatchObject({
    backupEndpoint: { baseUrl: 'https://backups.example.com/' },
    privacyPolicyUrl: 'https://example.com/privacy',
  });
});
