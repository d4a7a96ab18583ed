import type { ReactElement, ReactNode } from 'react';

import { BackButton } from '../../../components/BackButton';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { colors } from '../../../constants/theme';
import { useAccessAction } from '../../access/useAccessAction';

interface AccessGateProps {
  children: ReactElement;
  /** Stays on screen without access, such as the tracks selected so far. */
  footer?: ReactNode;
}

/** Shows `children` with library access, and otherwise the way to allow it. */
export function AccessGate({
  children,
  footer,
}: AccessGateProps): ReactElement {
  const accessAction = useAccessAction();
  if (accessAction === null) return children;

  return (
    <Screen
      footer={footer}
      leading={<BackButton icon="close" label="Close" />}
      title="Library"
    >
      <EmptyState
        action={accessAction}
        icon="music-note-off"
        illustration="noLibraryAccess"
        message="Turn on Media & Apple Music to pick from your songs and playlists."
        tint={colors.warning}
        title="Library access is off"
      />
    </Screen>
  );
}
