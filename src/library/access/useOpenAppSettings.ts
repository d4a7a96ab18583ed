import { useAppModules } from '../../contexts/AppModulesContext';

export function useOpenAppSettings(): () => Promise<void> {
  const { reportError, services } = useAppModules();
  return () =>
    services.systemLinks
      .openAppSettings()
      .catch((error: unknown) => reportError('Couldn’t open Settings.', error));
}
