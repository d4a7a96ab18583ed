import type { ReactElement } from 'react';

import { BackButton } from '../../../components/BackButton';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingPanel } from '../../../components/FloatingPanel';
import { Screen } from '../../../components/Screen';
import { colors } from '../../../constants/theme';
import { pauseNotices } from '../pauseNotices';
import { useOpenStopSheet } from './StopSheetHost';

/** Replaces the player while the run's position is unknown, so that no block or time is shown as fact. */
export function UnknownStop({ title }: { title: string }): ReactElement {
  const openStopSheet = useOpenStopSheet();
  return (
    <Screen
      leading={<BackButton icon="chevron-down" label="Minimize" />}
      title={title}
      footer={
        <FloatingPanel>
          <Button label="Choose where you stopped" onPress={openStopSheet} />
        </FloatingPanel>
      }
    >
      <EmptyState
        {...pauseNotices.unknownStop}
        illustration="unknownStop"
        tint={colors.warning}
      />
    </Screen>
  );
}
