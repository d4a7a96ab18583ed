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
import { colors } from '../../../constants/theme';
import { listTemplateSegments } from '../models/templateMusic';
import type { Template } from '../models/templates';

const PROFILE_HEIGHT = 34;

interface TemplateCardProps {
  onPress: PressHandler;
  template: Template;
}

export function TemplateCard({
  onPress,
  template,
}: TemplateCardProps): ReactElement {
  const { icon, name, outline } = template;
  const segments = useMemo(() => listTemplateSegments(template), [template]);
  return (
    <PressableSurface
      aria-label={`${name}, ${outline}`}
      accessibilityHint={template.description}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <View style={styles.heading}>
          <View style={styles.title}>
            <Icon name={icon} color={colors.accent} />
            <AppText variant="cardTitle">{name}</AppText>
          </View>
          <AppText variant="secondary">{outline}</AppText>
        </View>
        <EffortProfile height={PROFILE_HEIGHT} segments={segments} />
      </Card>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 14 },
  heading: {
    alignItems: 'center',
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  title: { alignItems: 'center', flexDirection: 'row', gap: 9 },
});
