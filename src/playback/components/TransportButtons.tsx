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
  const isPaused = run.status === 'paused';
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

const songActions = {
  previous: { icon: 'skip-previous', label: 'Previous song' },
  skip: { icon: 'skip-next', label: 'Skip song' },
} as const;

/** Two quick presses move by two songs, so the command is not awaited. */
export function SongButton({
  action,
  run,
  size,
}: TransportButtonProps & { action: keyof typeof songActions }): ReactElement {
  const { playback } = useAppModules();
  return (
    <IconButton
      {...songActions[action]}
      isDisabled={!run.isActive || run.status === 'preparing'}
      onPress={() => void playback.sendCommand({ action })}
      size={size}
      variant="secondary"
    />
  );
}
