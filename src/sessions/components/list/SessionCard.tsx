import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ArtworkMosaic } from '../../../components/ArtworkMosaic';
import { Card } from '../../../components/Card';
import { EffortProfile } from '../../../components/EffortProfile';
import { PressableSurface } from '../../../components/PressableSurface';
import { colors, radii } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { preventUnitBreaks } from '../../../formatting/preventUnitBreaks';
import { useDateConventions } from '../../../formatting/useDateConventions';
import { describeSession } from '../../models/sessionRows';
import { SessionControls, type SessionItemProps } from './SessionControls';
import { SessionTitle } from './SessionTitle';

const MOSAIC_SIZE = 60;
const PROFILE_HEIGHT = 28;

export const SessionCard = memo(function SessionCard(
  props: SessionItemProps,
): ReactElement {
  const { onOpen, summary } = props;
  const { clock } = useServices();
  const conventions = useDateConventions();
  const { label, sizeText, statusText } = describeSession(
    summary,
    clock.getNowMs(),
    conventions,
  );

  return (
    <View>
      <PressableSurface
        aria-label={label}
        accessibilityHint="Opens the session"
        onPress={() => onOpen(summary.id)}
      >
        <Card color={colors.accentCard} style={styles.card}>
          <ArtworkMosaic size={MOSAIC_SIZE} tracks={summary.coverTracks} />
          <View style={styles.text}>
            <SessionTitle isCompact={false} summary={summary} />
            <View style={styles.facts}>
              <AppText
                variant="callout"
                color={colors.accent}
                style={styles.size}
              >
                {preventUnitBreaks(sizeText)}
              </AppText>
              <AppText
                variant="secondary"
                color={
                  summary.invalidBlockCount > 0
                    ? colors.warning
                    : colors.secondaryText
                }
              >
                {statusText}
              </AppText>
            </View>
          </View>
          {summary.segments.length > 0 && (
            <EffortProfile
              height={PROFILE_HEIGHT}
              segments={summary.segments}
            />
          )}
        </Card>
      </PressableSurface>
      <View style={styles.controls}>
        <SessionControls {...props} isCompact={false} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.sessionCard,
    gap: 10,
    paddingBottom: 20,
    paddingHorizontal: 20,
  },
  text: { gap: 3 },
  facts: {
    alignItems: 'baseline',
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  size: { fontWeight: '600' },
  controls: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 10,
    position: 'absolute',
    right: 20,
    top: 21,
  },
});
