import { getDevelopmentPorts } from '../developmentPorts';

test('the backup port follows PORT', () => {
  expect(getDevelopmentPorts({ PORT: '9000' })).toEqual({
    previewPort: 9000,
    backupPort: 9001,
  });
});

test('names a variable that holds no port number', () => {
  expect(() => getDevelopmentPorts({ BACKUP_PORT: 'http' })).toThrow(
    'BACKUP_PORT must be an integer between 1 and 65535, received "http"',
  );
});
