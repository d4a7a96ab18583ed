import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EffortProfile } from '../../../components/EffortProfile';
import { Icon } from '../../../components/Icon';
import {
  PressableSurface,
  type PressHandler,
} from '../../../components/PressableSurface';
import { useIsShortScreen } from '../../../components/useIsShortScreen';
import { colors } from '../../../constants/theme';
import { listTemplateSegments } from '../models/templateMusic';
import type { Template } from '../models/templates';

const PROFILE_HEIGHT = 34;
/** Leaves room for "Start from scratch" below the templates. */
const SHORT_PROFILE_HEIGHT = 22;

interface TemplateCardProps {
  onPress: PressHandler;
  template: Template;
}

export function TemplateCard({
  onPress,
  template,
}: TemplateCardProps): ReactElement {
  const { icon, name, outline } = template;
  const isShortScreen = useIsShortScreen();
  const segments = useMemo(() => listTemplateSegments(template), [template]);
  return (
    <PressableSurface
      aria-label={`${name}, ${outline}`}
      accessibilityHint={template.description}
      onPress={onPress}
    >
      <Card style={[styles.card, isShortScreen && styles.shortCard]}>
        <View style={styles.heading}>
          <View style={styles.title}>
            <Icon name={icon} color={colors.accent} />
            <AppText variant="cardTitle">{name}</AppText>
          </View>
          <AppText variant="secondary">{outline}</AppText>
        </View>
        <EffortProfile
          height={isShortScreen ? SHORT_PROFILE_HEIGHT : PROFILE_HEIGHT}
          segments={segments}
        />
      </Card>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 14 },
  shortCard: { gap: 6, paddingVertical: 12 },
  heading: {
    alignItems: 'center',
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  title: { alignItems: 'center', flexDirection: 'row', gap: 9 },
});
