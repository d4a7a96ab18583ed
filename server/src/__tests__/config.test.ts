import { parseConfig } from '../config';

const DATABASE_URL = 'postgresql://localhost/splitbeat';

test('defaults to loopback and trusts no proxy', () => {
  expect(parseConfig({ DATABASE_URL, PORT: '' })).toEqual({
    DATABASE_URL,
    HOST: '127.0.0.1',
    PORT: 3000,
    RATE_LIMIT_PER_MINUTE: 60,
    MAX_TRANSFER_MB: 48,
    SHUTDOWN_TIMEOUT_SEC: 25,
  });
});

test.each([
  ['DATABASE_URL', 'localhost:5432'],
  ['PORT', 'http'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['MAX_TRANSFER_MB', '31'],
])('the error names an invalid %s', (name, value) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(name);
});
