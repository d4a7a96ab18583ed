import { useEffect, useState } from 'react';

import { useAppModules } from '../../contexts/AppModulesContext';
import type { RunRecord } from '../models/runRecord';

type RunQuery =
  | { status: 'loading' | 'missing' | 'unreadable' }
  | { status: 'loaded'; run: RunRecord };

export function useRunRecord(runId: string): {
  query: RunQuery;
  retryRead: () => void;
} {
  const { diagnostics, history } = useAppModules();
  const [query, setQuery] = useState<RunQuery>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void history
      .getRun(runId)
      .then(
        (run): RunQuery =>
          run ? { status: 'loaded', run } : { status: 'missing' },
        (error: unknown): RunQuery => {
          diagnostics.logError('A run couldn’t be read', error, { runId });
          return { status: 'unreadable' };
        },
      )
      .then(result => isCurrent && setQuery(result));
    return () => {
      isCurrent = false;
    };
  }, [diagnostics, history, runId, retryCount]);

  return {
    query,
    retryRead() {
      setQuery({ status: 'loading' });
      setRetryCount(retryCount + 1);
    },
  };
}
