import { useAppModules } from '../../contexts/AppModulesContext';

export function useOpenMusicApp(): () => Promise<void> {
  const { reportError, services } = useAppModules();
  return () =>
    services.systemLinks
      .openMusicApp()
      .catch((error: unknown) => reportError('Couldn’t open Music.', error));
}
