import type { ReactElement } from 'react';

import { IconButton } from '../../../components/IconButton';
import { colors, sizes } from '../../../constants/theme';
import type { SessionSummary } from '../../models/sessionSummary';

const CARD_START_BUTTON_SIZE = 54;

/** The props that a card and a compact row share. */
export interface SessionItemProps {
  canRun: boolean;
  onOpen: (sessionId: string) => void;
  onShowMenu: (summary: SessionSummary) => void;
  onStart: (sessionId: string) => unknown;
  summary: SessionSummary;
}

/** The menu and start buttons. They lie beside the item's own button, so that VoiceOver reaches them. */
export function SessionControls({
  canRun,
  isCompact,
  onShowMenu,
  onStart,
  summary,
}: SessionItemProps & { isCompact: boolean }): ReactElement {
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={`Options for ${summary.name}`}
        onPress={() => onShowMenu(summary)}
        size={sizes.touchTarget}
        tint={colors.secondaryTextOnTint}
        variant={isCompact ? 'plain' : 'glass'}
      />
      <IconButton
        icon="play"
        iconSize={isCompact ? 26 : 32}
        isDisabled={!canRun || !summary.isValid}
        label={`Run ${summary.name}`}
        onPress={() => onStart(summary.id)}
        size={isCompact ? sizes.touchTarget : CARD_START_BUTTON_SIZE}
        variant="primary"
      />
    </>
  );
}
