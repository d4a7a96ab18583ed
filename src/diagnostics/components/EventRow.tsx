import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PressableSurface } from '../../components/PressableSurface';
import { applyOpacity, colors, radii } from '../../constants/theme';
import { formatTimeWithSeconds } from '../../formatting/formatDate';
import { useDateConventions } from '../../formatting/useDateConventions';
import type { DiagnosticEvent } from '../models/diagnosticEvent';
import { kindStyles } from './kindStyles';

const MARKER_SIZE = 34;

interface EventRowProps {
  event: DiagnosticEvent;
  isExpanded: boolean;
  /** The line that connects the markers stops at the last event of a day. */
  isLastOfDay: boolean;
  onToggle: (eventId: string) => void;
}

export const EventRow = memo(function EventRow({
  event,
  isExpanded,
  isLastOfDay,
  onToggle,
}: EventRowProps): ReactElement {
  const { color, icon, label } = kindStyles[event.kind];
  const conventions = useDateConventions();
  const time = formatTimeWithSeconds(event.at, conventions);
  const description = `${event.message}, ${label}, ${time}`;
  const contextEntries = Object.entries(event.context);
  const text = (
    <View style={styles.text}>
      <AppText variant="callout">{event.message}</AppText>
      <AppText variant="caption" isTabular>
        {time} ·{' '}
        <AppText variant="caption" color={color}>
          {label}
        </AppText>
      </AppText>
    </View>
  );

  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        <View
          style={[
            styles.marker,
            { backgroundColor: applyOpacity(color, 0.18) },
          ]}
        >
          <Icon name={icon} size={18} color={color} />
        </View>
        {!isLastOfDay && <View style={styles.line} />}
      </View>
      <View style={styles.content}>
        {contextEntries.length === 0 ? (
          <View accessible aria-label={description} style={styles.summary}>
            {text}
          </View>
        ) : (
          <PressableSurface
            aria-expanded={isExpanded}
            aria-label={description}
            onPress={() => onToggle(event.id)}
            style={styles.summary}
          >
            {text}
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={22}
              color={colors.secondaryText}
            />
          </PressableSurface>
        )}
        {isExpanded && (
          <Card style={styles.context}>
            {contextEntries.map(([name, value]) => (
              <View key={name} accessible>
                <AppText variant="caption">{name}</AppText>
                <AppText variant="secondary" color={colors.text} selectable>
                  {String(value)}
                </AppText>
              </View>
            ))}
          </Card>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 7 },
  rail: { alignItems: 'center' },
  marker: {
    alignItems: 'center',
    borderRadius: radii.full,
    height: MARKER_SIZE,
    justifyContent: 'center',
    width: MARKER_SIZE,
  },
  line: { backgroundColor: colors.separator, flex: 1, width: 2 },
  content: { flex: 1 },
  summary: { flexDirection: 'row', gap: 8, minHeight: 52, paddingBottom: 16 },
  text: { flex: 1, gap: 2 },
  context: {
    borderRadius: 18,
    gap: 8,
    marginBottom: 16,
    marginTop: -6,
    padding: 14,
  },
});
