import type { ReactElement } from 'react';

import { useAnnouncement } from '../../components/announceText';
import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FloatingPanel } from '../../components/FloatingPanel';
import { Screen } from '../../components/Screen';
import { colors } from '../../constants/theme';
import { describeFailure } from '../../history/models/runFailure';
import type { FailureReason } from '../../history/models/runRecord';
import { BlockBackdrop } from './BlockBackdrop';

interface RunFailureProps {
  isReplay: boolean;
  onViewSummary: () => void;
  reason: FailureReason;
  title: string;
}

/** Replaces the player when its run fails, to say why the music stopped. */
export function RunFailure({
  isReplay,
  onViewSummary,
  reason,
  title,
}: RunFailureProps): ReactElement {
  const failure = describeFailure(reason, isReplay);
  useAnnouncement(failure.title);
  return (
    <Screen
      background={<BlockBackdrop color={colors.destructive} />}
      leading={<BackButton icon="close" label="Close" />}
      title={title}
      footer={
        <FloatingPanel>
          <Button label="View summary" onPress={onViewSummary} />
        </FloatingPanel>
      }
    >
      <EmptyState
        icon="music-off"
        illustration="failedRun"
        message={failure.remedy}
        tint={colors.destructive}
        title={failure.title}
      />
    </Screen>
  );
}
