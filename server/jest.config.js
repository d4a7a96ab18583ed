module.exports = { displayName: 'server', testMatch: ['**/*.test.ts'] };
