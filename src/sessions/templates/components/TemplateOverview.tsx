import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EffortProfile } from '../../../components/EffortProfile';
import { colors } from '../../../constants/theme';
import { listTemplateSegments } from '../models/templateMusic';
import type { Template } from '../models/templates';

const PROFILE_HEIGHT = 52;

export function TemplateOverview({
  template,
}: {
  template: Template;
}): ReactElement {
  const segments = useMemo(() => listTemplateSegments(template), [template]);
  return (
    <Card style={styles.card}>
      <AppText variant="label" color={colors.accent}>
        {template.outline}
      </AppText>
      <EffortProfile height={PROFILE_HEIGHT} segments={segments} />
      <AppText variant="callout" color={colors.secondaryText}>
        {template.description}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 } });
