import { useState } from 'react';

import { useAppModules } from '../../contexts/AppModulesContext';
import { describeBackupError } from '../models/backupError';
import type { BackupRecord } from '../models/backupRecord';
import { parseRecoveryCode } from '../models/recoveryCode';

type LookupResult =
  | { status: 'idle' | 'loading' }
  | { status: 'failed'; userMessage: string }
  | { status: 'found'; secret: Uint8Array; records: BackupRecord[] };

interface CodeLookup {
  input: string;
  result: LookupResult;
  /** Also discards the result of the previous input. */
  setInput(input: string): void;
  findBackups(): Promise<void>;
}

/** Finds the backups of a typed recovery code, without adopting the code. */
export function useCodeLookup(): CodeLookup {
  const { backups } = useAppModules();
  const [{ input, result }, setState] = useState<{
    input: string;
    result: LookupResult;
  }>({ input: '', result: { status: 'idle' } });

  // A response for an input that has since been edited is dropped.
  const setResult = (nextResult: LookupResult): void =>
    setState(state =>
      state.input === input ? { input, result: nextResult } : state,
    );
  const setFailure = (userMessage: string): void =>
    setResult({ status: 'failed', userMessage });

  return {
    input,
    result,
    setInput: nextInput =>
      setState({ input: nextInput, result: { status: 'idle' } }),

    async findBackups() {
      const code = parseRecoveryCode(input);
      if (!code.isValid) return setFailure(code.userMessage);
      setResult({ status: 'loading' });
      try {
        const records = await backups.listBackups(code.secret);
        if (records.length === 0) {
          return setFailure('The code is valid, but it has no backups.');
        }
        setResult({ status: 'found', secret: code.secret, records });
      } catch (error) {
        setFailure(describeBackupError(error));
      }
    },
  };
}
