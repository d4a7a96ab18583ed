import type { Services } from './services/services';
import type { RecordStorage } from './storage/recordStorage';
import type {
  LogEvent,
  ReportError,
} from './diagnostics/models/diagnosticEvent';

/** What the factory of every feature module receives. */
export interface ModuleDependencies {
  services: Services;
  storage: RecordStorage;
  logEvent: LogEvent;
  reportError: ReportError;
}
