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
  /** Removes a backup that the service no longer has from the result. */
  removeRecord(backupId: string): void;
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

  function setRecords(secret: Uint8Array, records: BackupRecord[]): void {
    if (records.length > 0) setResult({ status: 'found', secret, records });
    else setFailure('The code is valid, but it has no backups.');
  }

  return {
    input,
    result,
    setInput: nextInput =>
      setState({ input: nextInput, result: { status: 'idle' } }),

    removeRecord(backupId) {
      if (result.status !== 'found') return;
      setRecords(
        result.secret,
        result.records.filter(({ id }) => id !== backupId),
      );
    },

    async findBackups() {
      const code = parseRecoveryCode(input);
      if (!code.isValid) return setFailure(code.userMessage);
      setResult({ status: 'loading' });
      try {
        setRecords(code.secret, await backups.listBackups(code.secret));
      } catch (error) {
        setFailure(describeBackupError(error));
      }
    },
  };
}
