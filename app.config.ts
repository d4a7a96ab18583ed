import type { ExpoConfig } from 'expo/config';

const BACKGROUND_COLOR = '#000000';
/** The same in every build, so that each opens the files of the others. */
const SESSION_FILE_UTI = 'app.splitbeat.session';

/** Backup requests carry the access token, so an address without HTTPS fails the build. */
function parseHttpsUrl(
  variableName: string,
  value: string | undefined,
): string | undefined {
  if (!value) return undefined;
  if (!URL.canParse(value) || new URL(value).protocol !== 'https:') {
    throw new Error(
      `${variableName} must be an https:// URL, received "${value}"`,
    );
  }
  return new URL(value).href;
}

export default function createConfig(): ExpoConfig {
  return {
    name: 'Splitbeat',
    slug: 'splitbeat',
    version: '1.1.1',
    platforms: ['ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    icon: './assets/icon.png',
    ios: {
      appleTeamId: process.env.APPLE_TEAM_ID,
      bundleIdentifier: process.env.BUNDLE_IDENTIFIER || 'app.splitbeat',
      // The watch target copies this value. The App Store rejects a mismatch.
      buildNumber: process.env.BUILD_NUMBER || '1',
      supportsTablet: false,
      // Lets a block alert pass a Focus.
      entitlements: {
        'com.apple.developer.usernotifications.time-sensitive': true,
      },
      infoPlist: {
        CFBundleDocumentTypes: [
          {
            CFBundleTypeName: 'Splitbeat plan',
            CFBundleTypeRole: 'Viewer',
            LSHandlerRank: 'Owner',
            LSItemContentTypes: [SESSION_FILE_UTI],
          },
        ],
        // The app then receives a copy of an opened file, in its inbox.
        LSSupportsOpeningDocumentsInPlace: false,
        NSAppleMusicUsageDescription:
          'Splitbeat reads your songs and playlists to build workout sessions and play them. If you turn on backups, the names of those you use are included, encrypted.',
        // By default, AsyncStorage excludes its files from the iPhone's own backup.
        RCTAsyncStorageExcludeFromBackup: false,
        UIBackgroundModes: ['audio'],
        UTExportedTypeDeclarations: [
          {
            UTTypeIdentifier: SESSION_FILE_UTI,
            UTTypeDescription: 'Splitbeat plan',
            UTTypeConformsTo: ['public.data', 'public.content'],
            UTTypeTagSpecification: {
              'public.filename-extension': ['splitbeat'],
            },
          },
        ],
      },
    },
    plugins: [
      '@bacons/apple-targets',
      '@react-native-vector-icons/material-design-icons',
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false },
      ],
      // The iOS 27 SDK stops an app without a scene manifest at launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 160,
          backgroundColor: BACKGROUND_COLOR,
        },
      ],
    ],
    extra: {
      backupUrl: parseHttpsUrl('BACKUP_URL', process.env.BACKUP_URL),
      privacyPolicyUrl: parseHttpsUrl(
        'PRIVACY_POLICY_URL',
        process.env.PRIVACY_POLICY_URL,
      ),
    },
  };
}
