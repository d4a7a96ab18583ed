import { useState, type ReactElement } from 'react';

import { Button } from '../components/Button';
import { useAppModules } from '../contexts/AppModulesContext';
import { EventTimeline } from '../diagnostics/components/EventTimeline';
import { KindFilter } from '../diagnostics/components/KindFilter';
import { StorageFailureBanner } from '../diagnostics/components/StorageFailureBanner';
import { TimelinePlaceholder } from '../diagnostics/components/TimelinePlaceholder';
import { useTimelineEvents } from '../diagnostics/hooks/useTimelineEvents';
import type { DiagnosticKind } from '../diagnostics/models/diagnosticEvent';

export function DiagnosticsScreen(): ReactElement {
  const { diagnostics } = useAppModules();
  const [selectedKind, setSelectedKind] = useState<DiagnosticKind | null>(null);
  const { events, isLoaded } = useTimelineEvents(selectedKind);

  return (
    <EventTimeline
      largeTitle="Diagnostics"
      trailing={
        <Button
          icon="export-variant"
          isCompact
          label="Export"
          onPress={diagnostics.exportEvents}
        />
      }
      header={
        <>
          <KindFilter onSelect={setSelectedKind} selectedKind={selectedKind} />
          <StorageFailureBanner />
        </>
      }
      events={events}
      placeholder={
        <TimelinePlaceholder
          isLoaded={isLoaded}
          onClearFilter={() => setSelectedKind(null)}
          selectedKind={selectedKind}
        />
      }
    />
  );
}
