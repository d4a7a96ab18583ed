/**
 * Makes `requireNativeModule` return these modules, so that a library's own
 * JavaScript runs above them. Call it before the library is loaded.
 */
export function mockNativeModules(modulesByName: Record<string, object>) {
  const core = jest.requireMock('expo-modules-core');
  const { requireNativeModule } = core;
  core.requireNativeModule = (name: string) =>
    modulesByName[name] ?? requireNativeModule(name);
}

/** A native module that can also emit events. */
export function createNativeModule<Functions extends object>(
  functions: Functions,
) {
  return Object.assign(new globalThis.expo.NativeModule(), functions);
}
