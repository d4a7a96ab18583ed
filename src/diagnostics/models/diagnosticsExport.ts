import { format } from 'date-fns/format';

import type { DiagnosticEvent } from './diagnosticEvent';

interface ExportContent {
  appVersion: string;
  exportedAt: number;
  events: readonly DiagnosticEvent[];
}

const formatIsoTime = (atMs: number): string => new Date(atMs).toISOString();

export function getExportFileName(exportedAt: number): string {
  return `splitbeat-diagnostics-${format(exportedAt, 'yyyy-MM-dd-HHmmss')}.json`;
}

/** Produces indented JSON with times in ISO 8601. */
export function serializeExport({
  appVersion,
  exportedAt,
  events,
}: ExportContent): string {
  const content = {
    appVersion,
    exportedAt: formatIsoTime(exportedAt),
    events: events.map(event => ({ ...event, at: formatIsoTime(event.at) })),
  };
  return JSON.stringify(content, null, 2);
}
