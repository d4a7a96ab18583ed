import { format } from 'date-fns/format';

import type { SlicedTask } from '../../utils/timeSlices';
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

/** Produces JSON with one event on each line and times in ISO 8601. */
export function* serializeExport({
  appVersion,
  exportedAt,
  events,
}: ExportContent): SlicedTask<string> {
  const eventLines: string[] = [];
  for (const event of events) {
    const json = JSON.stringify({ ...event, at: formatIsoTime(event.at) });
    eventLines.push(`    ${json}`);
    yield;
  }
  return [
    '{',
    `  "appVersion": ${JSON.stringify(appVersion)},`,
    `  "exportedAt": "${formatIsoTime(exportedAt)}",`,
    '  "events": [',
    eventLines.join(',\n'),
    '  ]',
    '}',
  ].join('\n');
}
