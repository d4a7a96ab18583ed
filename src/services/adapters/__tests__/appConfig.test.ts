import createConfig from '../../../../app.config';
import { parseAppConfig } from '../appConfig';

/** Expo embeds the configuration in the build as JSON. */
function buildAppConfig(backupUrl: string) {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    BACKUP_URL: backupUrl,
  });
  return parseAppConfig(JSON.parse(JSON.stringify(createConfig())));
}

afterEach(() => jest.restoreAllMocks());

describe('the app configuration', () => {
  test('has no backup service while BACKUP_URL is empty', () => {
    expect(buildAppConfig('').backupUrl).toBeNull();
  });

  test('passes an HTTPS BACKUP_URL to the app in normalized form', () => {
    expect(buildAppConfig(' HTTPS://Backups.example.com/v1 ').backupUrl).toBe(
      'https://backups.example.com/v1',
    );
  });

  test.each(['http://backups.example.com', 'backups.example.com'])(
    'rejects the BACKUP_URL %s',
    backupUrl => {
      expect(() => buildAppConfig(backupUrl)).toThrow(
        'BACKUP_URL must be an https:// URL',
      );
    },
  );
});
