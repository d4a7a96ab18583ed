import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListGroup, ListRow } from '../../components/ListRow';
import { useIsLargeText } from '../../components/useIsLargeText';
import { colors } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { formatDayAndTime } from '../../formatting/formatDate';
import { useDateConventions } from '../../formatting/useDateConventions';
import { formatBackupSize, type BackupRecord } from '../models/backupRecord';

interface BackupRowsProps {
  /** Newest first. */
  records: BackupRecord[];
  onRestore(record: BackupRecord): Promise<unknown>;
}

export function BackupRows({
  records,
  onRestore,
}: BackupRowsProps): ReactElement {
  const isLargeText = useIsLargeText();
  const conventions = useDateConventions();
  const nowMs = useServices().clock.getNowMs();
  return (
    <ListGroup>
      {records.map((record, index) => {
        const date = formatDayAndTime(record.createdAt, nowMs, conventions);
        const size = formatBackupSize(record.sizeBytes);
        const isNewest = index === 0;
        const restoreLabel = `Restore backup from ${date}`;
        return (
          <ListRow
            key={record.id}
            icon={isNewest ? 'cloud-check-outline' : 'history'}
            iconColor={isNewest ? colors.accent : colors.secondaryText}
            label={date}
            detail={isNewest ? `${size} · Latest` : size}
            trailing={
              isLargeText ? (
                <IconButton
                  icon="backup-restore"
                  label={restoreLabel}
                  onPress={() => onRestore(record)}
                />
              ) : (
                <Button
                  isCompact
                  aria-label={restoreLabel}
                  label="Restore"
                  onPress={() => onRestore(record)}
                  variant="glass"
                />
              )
            }
          />
        );
      })}
    </ListGroup>
  );
}
