import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ArtworkMosaic } from '../../../components/ArtworkMosaic';
import { Card } from '../../../components/Card';
import { EffortProfile } from '../../../components/EffortProfile';
import { PressableSurface } from '../../../components/PressableSurface';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { colors } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useDateConventions } from '../../../formatting/useDateConventions';
import { describeSession } from '../../models/sessionRows';
import { SessionControls, type SessionItemProps } from './SessionControls';
import { SessionTitle } from './SessionTitle';

const MOSAIC_SIZE = 52;
const PROFILE_HEIGHT = 13;

export const CompactSessionRow = memo(function CompactSessionRow(
  props: SessionItemProps,
): ReactElement {
  const { onOpen, summary } = props;
  const { clock } = useServices();
  const conventions = useDateConventions();
  const isLargeText = useIsLargeText();
  const { label, shortStatusText, sizeText } = describeSession(
    summary,
    clock.getNowMs(),
    conventions,
  );

  return (
    <Card color={colors.accentCard} style={styles.card}>
      <PressableSurface
        aria-label={label}
        accessibilityHint="Opens the session"
        onPress={() => onOpen(summary.id)}
        style={styles.button}
      >
        {!isLargeText && (
          <ArtworkMosaic size={MOSAIC_SIZE} tracks={summary.coverTracks} />
        )}
        <View style={styles.text}>
          <SessionTitle isCompact summary={summary} />
          <AppText variant="secondary" color={colors.secondaryTextOnTint}>
            {isLargeText ? sizeText.replace(' · ', '\n') : sizeText}
          </AppText>
          <View style={isLargeText ? styles.stackedStatus : styles.statusLine}>
            <View style={!isLargeText && styles.profile}>
              <EffortProfile
                height={PROFILE_HEIGHT}
                segments={summary.segments}
              />
            </View>
            <AppText
              variant="caption"
              color={
                summary.invalidBlockCount > 0
                  ? colors.warning
                  : colors.secondaryTextOnTint
              }
              style={!isLargeText && styles.status}
            >
              {shortStatusText}
            </AppText>
          </View>
        </View>
      </PressableSurface>
      <SessionControls {...props} isCompact />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    padding: 0,
    paddingRight: 13,
  },
  button: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 12,
    paddingLeft: 13,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 3 },
  statusLine: { alignItems: 'flex-end', flexDirection: 'row', gap: 6 },
  stackedStatus: { flexDirection: 'column-reverse', gap: 3 },
  profile: { flex: 1, paddingBottom: 2 },
  status: { minWidth: 58 },
});
