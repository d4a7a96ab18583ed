import { isSameDay } from 'date-fns/isSameDay';
import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { ListScreen } from '../../components/ListScreen';
import type { ScreenFrameProps } from '../../components/ScreenFrame';
import { SectionTitle } from '../../components/SectionTitle';
import { useServices } from '../../contexts/ServicesContext';
import { formatDate } from '../../formatting/formatDate';
import { useDateConventions } from '../../formatting/useDateConventions';
import type { DiagnosticEvent } from '../models/diagnosticEvent';
import { EventRow } from './EventRow';

interface EventTimelineProps extends ScreenFrameProps {
  /** Newest first. */
  events: readonly DiagnosticEvent[];
  header: ReactNode;
  /** Shown while `events` is empty. */
  placeholder: ReactElement;
}

export function EventTimeline({
  events,
  placeholder,
  ...frameProps
}: EventTimelineProps): ReactElement {
  const { clock } = useServices();
  const conventions = useDateConventions();
  const [expandedIds, setExpandedIds] = useState<readonly string[]>([]);
  const toggleEvent = useCallback(
    (eventId: string) =>
      setExpandedIds(ids =>
        ids.includes(eventId)
          ? ids.filter(id => id !== eventId)
          : [...ids, eventId],
      ),
    [],
  );

  function renderEvent(event: DiagnosticEvent, index: number): ReactElement {
    const isSameDayAs = (other: DiagnosticEvent | undefined): boolean =>
      other !== undefined && isSameDay(other.at, event.at);
    return (
      <>
        {!isSameDayAs(events[index - 1]) && (
          <View style={styles.day}>
            <SectionTitle
              title={
                isSameDay(event.at, clock.getNowMs())
                  ? 'Today'
                  : formatDate(event.at, 'long', conventions)
              }
            />
          </View>
        )}
        <EventRow
          event={event}
          isExpanded={expandedIds.includes(event.id)}
          isLastOfDay={!isSameDayAs(events[index + 1])}
          onToggle={toggleEvent}
        />
      </>
    );
  }

  return (
    <ListScreen
      {...frameProps}
      list={{
        data: events,
        keyExtractor: event => event.id,
        renderItem: ({ item, index }) => renderEvent(item, index),
        ListEmptyComponent: placeholder,
      }}
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingBottom: 14 },
});
