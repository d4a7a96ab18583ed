import type { ReactElement } from 'react';

import { NoteCard } from '../../components/NoteCard';
import { colors } from '../../constants/theme';
import { formatRecoveryCode } from '../models/recoveryCode';
import { RecoveryCode } from './RecoveryCode';

export function RecoveryCodeCard({
  secret,
}: {
  secret: Uint8Array;
}): ReactElement {
  return (
    <NoteCard
      icon="key-variant"
      iconColor={colors.elapsedTime}
      title="Recovery code"
      text="If you lose this phone, only this code opens your backups. Keep a copy somewhere else."
    >
      <RecoveryCode code={formatRecoveryCode(secret)} />
    </NoteCard>
  );
}
