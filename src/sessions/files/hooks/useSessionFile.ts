import { useEffect, useState } from 'react';

import { useAppModules } from '../../../contexts/AppModulesContext';
import { fileProblems } from '../models/fileProblems';
import type { ParseResult } from '../models/parseSessionFile';
import { readSessionFile } from '../readSessionFile';

/** Null while the file is being read. `fileUri` must stay the same while mounted. */
export function useSessionFile(fileUri: string): ParseResult | null {
  const { diagnostics, services } = useAppModules();
  const [result, setResult] = useState<ParseResult | null>(null);

  useEffect(() => {
    readSessionFile(services.files, fileUri).then(
      setResult,
      (error: unknown) => {
        diagnostics.logError('A session file couldn’t be read', error);
        setResult({ problem: fileProblems.unreadable });
      },
    );
  }, [diagnostics, fileUri, services]);

  return result;
}
