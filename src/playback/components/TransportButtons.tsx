import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { useAppModules } from '../../contexts/AppModulesContext';
import type { RunView } from '../hooks/useRunView';

interface TransportButtonProps {
  run: RunView;
  size: number;
}

export function PlayPauseButton({
  run,
  size,
}: TransportButtonProps): ReactElement {
  const { playback } = useAppModules();
  // A run that awaits the connection would continue by itself, which Pause prevents.
  const isPaused = run.status === 'paused' && !run.isAwaitingConnection;
  const action = isPaused ? 'play' : 'pause';
  return (
    <IconButton
      icon={action}
      isDisabled={!run.isActive}
      label={isPaused ? 'Play' : 'Pause'}
      onPress={() => void playback.sendCommand({ action })}
      size={size}
      variant={isPaused ? 'primary' : 'secondary'}
    />
  );
}

const trackActions = {
  previous: { icon: 'skip-previous', label: 'Previous song' },
  skip: { icon: 'skip-next', label: 'Skip song' },
} as const;

/** Two quick presses move by two tracks, so the command is not awaited. */
export function TrackButton({
  action,
  run,
  size,
}: TransportButtonProps & { action: keyof typeof trackActions }): ReactElement {
  const { playback } = useAppModules();
  return (
    <IconButton
      {...trackActions[action]}
      isDisabled={!run.isActive || run.status === 'preparing'}
      onPress={() => void playback.sendCommand({ action })}
      size={size}
      variant="secondary"
    />
  );
}
