import { mockNativeModules } from './mockNativeModules';

const activeTags = new Set<string>();
mockNativeModules({
  ExpoKeepAwake: {
    activate: async (tag: string) => activeTags.add(tag),
    deactivate: async (tag: string) => activeTags.delete(tag),
  },
});
const { keepAwake } = require('../keepAwake');

test('keeps the screen awake', async () => {
  await keepAwake.setScreenKeptAwake(true);

  expect(activeTags.size).toBe(1);
});

test('lets the screen sleep again', async () => {
  await keepAwake.setScreenKeptAwake(true);

  await keepAwake.setScreenKeptAwake(false);

  expect(activeTags.size).toBe(0);
});
