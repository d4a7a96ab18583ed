module.exports = {
  displayName: 'server',
  testMatch: ['**/*.test.ts'],
  globalSetup: './src/__tests__/createTestDatabase.ts',
  globalTeardown: './src/__tests__/dropTestDatabase.ts',
  transform: { '\\.[jt]s$': ['babel-jest', { rootMode: 'upward' }] },
  // Fastify's `inject` loads cookie, which is published only as an ES module.
  transformIgnorePatterns: ['node_modules/(?!cookie/)'],
};
