import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { SkeletonGroup, SkeletonRow } from '../../components/Skeleton';
import type { DiagnosticKind } from '../models/diagnosticEvent';
import { MAX_EVENT_AGE_DAYS } from '../models/retention';
import { kindStyles } from './kindStyles';

const SKELETON_ROW_COUNT = 7;

interface TimelinePlaceholderProps {
  isLoaded: boolean;
  onClearFilter: () => void;
  selectedKind: DiagnosticKind | null;
}

export function TimelinePlaceholder({
  isLoaded,
  onClearFilter,
  selectedKind,
}: TimelinePlaceholderProps): ReactElement {
  if (!isLoaded) {
    return (
      <SkeletonGroup label="Loading events">
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <SkeletonRow key={index} />
        ))}
      </SkeletonGroup>
    );
  }
  if (selectedKind === null) {
    return (
      <EmptyState
        icon="pulse"
        illustration="noEvents"
        title="No events yet"
        message={`Playback, watch and backup events appear here and stay for ${MAX_EVENT_AGE_DAYS} days.`}
      />
    );
  }
  const { color, icon, label } = kindStyles[selectedKind];
  return (
    <EmptyState
      icon={icon}
      illustration="noMatchingEvents"
      tint={color}
      title={`No ${label.toLowerCase()} events`}
      message={`Nothing of this kind was logged in the last ${MAX_EVENT_AGE_DAYS} days.`}
      action={{ label: 'Show all events', onPress: onClearFilter }}
    />
  );
}
