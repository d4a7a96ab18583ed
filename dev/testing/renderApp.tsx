import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../src/App';
import type { Services } from '../../src/services/services';
import { startTestModules, type InitialData } from './startTestModules';
import { createTestServices, type TestServices } from './testServices';

interface RenderAppOptions extends InitialData {
  services?: AppTestServices;
}

type AppTestServices = Omit<TestServices, 'backupEndpoint'> &
  Pick<Services, 'backupEndpoint'>;

async function launchApp(services: AppTestServices): Promise<void> {
  // Transitions and toasts end on real timers, so updates outside `act` are expected.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  render(<App services={services} />);
  // Not `toBeNull`: each failed attempt would format the whole fiber tree, which doubles a test's time.
  await waitFor(() =>
    expect(screen.queryByLabelText('Opening Splitbeat')).not.toBeOnTheScreen(),
  );
  await act(() => services.clock.advanceBy(0));
}

/**
 * Stores `sessions` and `runs`, launches the app and resolves at its first
 * screen. `services.clock` is manual. Jest's timers stay real.
 */
export async function renderApp({
  services = createTestServices(),
  ...initialData
}: RenderAppOptions = {}) {
  if (initialData.sessions || initialData.runs) {
    const modules = await startTestModules(services, initialData);
    await modules.history.waitForIndex();
    modules.stop();
  }
  await launchApp(services);

  return {
    services,
    advanceClock: (durationMs: number) =>
      act(() => services.clock.advanceBy(durationMs)),
    /** Terminates the app, which also stops its player, and launches it again. */
    async relaunch() {
      screen.unmount();
      services.music.terminatePlayer();
      services.clock.setSuspended(false);
      services.lifecycle.setForeground(true);
      await launchApp(services);
    },
  };
}
