import type { IconName } from '../../components/Icon';
import { colors } from '../../constants/theme';
import type { DiagnosticKind } from '../models/diagnosticEvent';

interface KindStyle {
  color: string;
  icon: IconName;
  label: string;
}

export const kindStyles: Record<DiagnosticKind, KindStyle> = {
  playback: { color: colors.accent, icon: 'play', label: 'Playback' },
  watch: { color: colors.watch, icon: 'watch', label: 'Watch' },
  auth: { color: colors.elapsedTime, icon: 'key-variant', label: 'Auth' },
  sync: { color: colors.warning, icon: 'sync', label: 'Sync' },
  backup: { color: colors.trackCount, icon: 'cloud-upload', label: 'Backup' },
  error: { color: colors.destructive, icon: 'alert', label: 'Error' },
};
