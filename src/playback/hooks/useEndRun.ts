import { useConfirmation } from '../../components/useConfirmation';
import { useAppModules } from '../../contexts/AppModulesContext';
import type { RunView } from './useRunView';

/** Returns a function that asks, and then ends the run. A run that has made no sound ends without the question. */
export function useEndRun({ hasMadeSound }: RunView): () => Promise<void> {
  const { playback } = useAppModules();
  const requestConfirmation = useConfirmation();

  return async () => {
    const isConfirmed =
      !hasMadeSound ||
      (await requestConfirmation({
        title: 'End this session?',
        message: 'What has played is saved to History.',
        confirmLabel: 'End session',
        cancelLabel: 'Keep going',
        isDestructive: true,
      }));
    if (isConfirmed) await playback.sendCommand({ action: 'end' });
  };
}
