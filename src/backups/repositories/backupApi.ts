import { z } from 'zod';

import type { HttpRequest } from '../../services/http';
import type { Services } from '../../services/services';
import { withTimeout } from '../../utils/withTimeout';
import {
  BackupError,
  rethrowAs,
  type BackupErrorReason,
} from '../models/backupError';
import { estimateFileByteCount } from '../models/backupFile';
import type { BackupKeys } from '../models/backupKeys';
import { backupRecordSchema, type BackupRecord } from '../models/backupRecord';

const BASE_TIMEOUT_SEC = 15;
/** 256 kbit/s. A transfer gets the time that its file needs at this speed. */
const MIN_BYTES_PER_SEC = 32_000;

const errorReasonsByStatus: Partial<Record<number, BackupErrorReason>> = {
  413: 'tooLarge',
  429: 'rateLimited',
};

/** Receives the transferred part of the file, from 0 to 1. */
type ProgressListener = (fraction: number) => void;

interface ApiRequest {
  method: HttpRequest['method'];
  backupId?: string;
  body?: string;
  fileByteCount?: number;
  onProgress?: ProgressListener;
}

/** The client of the backup service. Every method rejects with a `BackupError`. */
interface BackupApi {
  /** Newest first. */
  listBackups(): Promise<BackupRecord[]>;
  deleteBackups(): Promise<void>;
  uploadBackup(
    fileText: string,
    onProgress: ProgressListener,
  ): Promise<BackupRecord>;
  downloadBackup(
    record: BackupRecord,
    onProgress: ProgressListener,
  ): Promise<string>;
}

function parseResponse<Data>(text: string, schema: z.ZodType<Data>): Data {
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    throw new BackupError('serviceFailure', cause);
  }
}

/** `cancelSignal` aborts the request that is in progress. */
export function createBackupApi(
  { backupEndpoint, clock, network }: Services,
  { accessToken, deviceBackupId }: BackupKeys,
  cancelSignal?: AbortSignal,
): BackupApi {
  async function requestText(
    { method, backupId, body, fileByteCount = 0, onProgress }: ApiRequest,
    signal: AbortSignal,
  ): Promise<string> {
    if (backupEndpoint === null) {
      throw new BackupError('notConfigured', 'backupEndpoint is null');
    }
    if (!network.isOnline()) {
      throw new BackupError('offline', 'no network connection');
    }
    const baseUrl = backupEndpoint.baseUrl.replace(/\/+$/, '');
    const collectionUrl = `${baseUrl}/backups/${deviceBackupId}`;
    const response = await backupEndpoint.sendRequest({
      method,
      url: backupId ? `${collectionUrl}/${backupId}` : collectionUrl,
      headers: {
        Authorization: `Bearer ${accessToken}`,
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body,
      signal,
      onProgress: byteCount =>
        onProgress?.(Math.min(1, byteCount / fileByteCount)),
    });
    if (response.status >= 200 && response.status < 300) return response.body;
    throw new BackupError(
      response.status === 404 && backupId
        ? 'notFound'
        : (errorReasonsByStatus[response.status] ?? 'serviceFailure'),
      `${method} returned status ${response.status}`,
    );
  }

  async function sendRequest(request: ApiRequest): Promise<string> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const transferSec = Math.floor(
      (request.fileByteCount ?? 0) / MIN_BYTES_PER_SEC,
    );
    cancelSignal?.addEventListener('abort', abortRequest);
    try {
      return await withTimeout(
        clock,
        requestText(request, controller.signal).catch(rethrowAs('unreachable')),
        (BASE_TIMEOUT_SEC + transferSec) * 1000,
      );
    } catch (error) {
      abortRequest();
      return rethrowAs(transferSec > 0 ? 'slowTransfer' : 'timeout')(error);
    } finally {
      cancelSignal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    async listBackups() {
      const text = await sendRequest({ method: 'GET' });
      return parseResponse(text, z.array(backupRecordSchema));
    },
    async deleteBackups() {
      await sendRequest({ method: 'DELETE' });
    },
    async uploadBackup(fileText, onProgress) {
      const text = await sendRequest({
        method: 'PUT',
        body: fileText,
        fileByteCount: fileText.length,
        onProgress,
      });
      return parseResponse(text, backupRecordSchema);
    },
    downloadBackup: ({ id, sizeBytes }, onProgress) =>
      sendRequest({
        method: 'GET',
        backupId: id,
        fileByteCount: estimateFileByteCount(sizeBytes),
        onProgress,
      }),
  };
}
