import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ArtworkMosaic } from '../../../components/ArtworkMosaic';
import { EffortProfile } from '../../../components/EffortProfile';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { PressableSurface } from '../../../components/PressableSurface';
import { colors, radii, sizes } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { formatRelativeDay } from '../../../formatting/formatDate';
import { useDateConventions } from '../../../formatting/useDateConventions';
import type { DateConventions } from '../../../services/locale';
import {
  formatInvalidBlockCount,
  formatSessionSize,
  type SessionSummary,
} from '../../models/sessionSummary';

const MOSAIC_SIZE = 60;
const START_BUTTON_SIZE = 54;

interface SessionCardProps {
  canRun: boolean;
  onOpen: (sessionId: string) => void;
  onShowMenu: (summary: SessionSummary) => void;
  onStart: (sessionId: string) => unknown;
  summary: SessionSummary;
}

function formatLastRun(
  lastRunAt: number | null,
  nowMs: number,
  conventions: DateConventions,
): string {
  if (lastRunAt === null) return 'Not run yet';
  const day = formatRelativeDay(lastRunAt, nowMs, conventions);
  const isProperNoun = day !== 'Today' && day !== 'Yesterday';
  return `Last run ${isProperNoun ? day : day.toLowerCase()}`;
}

export const SessionCard = memo(function SessionCard({
  canRun,
  onOpen,
  onShowMenu,
  onStart,
  summary,
}: SessionCardProps): ReactElement {
  const { clock } = useServices();
  const conventions = useDateConventions();
  const { id, name } = summary;
  const sizeText = formatSessionSize(summary);
  const problemText = formatInvalidBlockCount(summary);
  const statusText =
    problemText ??
    formatLastRun(summary.lastRunAt, clock.getNowMs(), conventions);

  return (
    <View>
      <PressableSurface
        aria-label={`${name}, ${sizeText}, ${statusText}`}
        accessibilityHint="Opens the session"
        onPress={() => onOpen(id)}
      >
        <Card color={colors.accentCard} style={styles.card}>
          <ArtworkMosaic size={MOSAIC_SIZE} tracks={summary.coverTracks} />
          <AppText variant="title" numberOfLines={3} style={styles.name}>
            {name}
          </AppText>
          <View style={styles.facts}>
            <AppText
              variant="callout"
              color={colors.accent}
              style={styles.size}
            >
              {sizeText}
            </AppText>
            <AppText
              variant="secondary"
              color={problemText ? colors.destructive : colors.secondaryText}
            >
              {statusText}
            </AppText>
          </View>
          <EffortProfile segments={summary.segments} />
        </Card>
      </PressableSurface>
      <View style={styles.actions}>
        <IconButton
          icon="dots-horizontal"
          label={`Options for ${name}`}
          onPress={() => onShowMenu(summary)}
          size={sizes.touchTarget}
        />
        <IconButton
          icon="play"
          iconSize={32}
          isDisabled={!canRun || !summary.isValid}
          label={`Run ${name}`}
          onPress={() => onStart(id)}
          size={START_BUTTON_SIZE}
          variant="primary"
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.sessionCard,
    paddingBottom: 20,
    paddingHorizontal: 20,
  },
  name: { marginTop: 12 },
  facts: {
    alignItems: 'baseline',
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: 13,
    marginTop: 3,
  },
  size: { fontWeight: '600' },
  actions: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 10,
    position: 'absolute',
    right: 20,
    top: 21,
  },
});
