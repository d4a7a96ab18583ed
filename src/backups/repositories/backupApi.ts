import { z } from 'zod';

import type { HttpRequest, HttpResponse } from '../../services/http';
import type { Services } from '../../services/services';
import { withTimeout } from '../../utils/withTimeout';
import {
  BackupError,
  rethrowWithReason,
  type BackupErrorReason,
} from '../models/backupError';
import { estimateFileByteCount } from '../models/backupFile';
import type { BackupKeys } from '../models/backupKeys';
import { backupRecordSchema, type BackupRecord } from '../models/backupRecord';

const BASE_TIMEOUT_SEC = 15;
/** 256 kbit/s. A transfer gets the time that its file needs at this speed. */
const MIN_BYTES_PER_SEC = 32_000;
const DELETION_COUNT_HEADER = 'Deletion-Count';

const errorReasonsByStatus: Partial<Record<number, BackupErrorReason>> = {
  413: 'tooLarge',
  429: 'rateLimited',
};

/** Receives the transferred part of the file, from 0 to 1. */
type ProgressListener = (fraction: number) => void;

interface ApiRequest {
  method: HttpRequest['method'];
  backupId?: string;
  headers?: HttpRequest['headers'];
  body?: string;
  fileByteCount?: number;
  onProgress?: ProgressListener;
}

/** The client of the backup service. Every method rejects with a `BackupError`. */
interface BackupApi {
  /** Newest first. */
  listBackups(): Promise<BackupRecord[]>;
  deleteBackups(): Promise<void>;
  /** Null from a service that does not count deletions. */
  readDeletionCount(): Promise<string | null>;
  /** The service refuses the file if a deletion follows the read of `deletionCount`. */
  uploadBackup(
    fileText: string,
    deletionCount: string | null,
    onProgress: ProgressListener,
  ): Promise<BackupRecord>;
  downloadBackup(
    record: BackupRecord,
    onProgress: ProgressListener,
  ): Promise<string>;
}

function parseResponse<Data>(
  { body }: HttpResponse,
  schema: z.ZodType<Data>,
): Data {
  try {
    return schema.parse(JSON.parse(body));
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
  async function sendAuthorizedRequest(
    {
      method,
      backupId,
      headers,
      body,
      fileByteCount = 0,
      onProgress,
    }: ApiRequest,
    signal: AbortSignal,
  ): Promise<HttpResponse> {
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
        ...headers,
      },
      body,
      signal,
      onProgress: byteCount =>
        onProgress?.(Math.min(1, byteCount / fileByteCount)),
    });
    if (response.status >= 200 && response.status < 300) return response;
    throw new BackupError(
      response.status === 404 && backupId
        ? 'notFound'
        : (errorReasonsByStatus[response.status] ?? 'serviceFailure'),
      `${method} returned status ${response.status}`,
    );
  }

  async function sendRequest(request: ApiRequest): Promise<HttpResponse> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const transferSec = Math.floor(
      (request.fileByteCount ?? 0) / MIN_BYTES_PER_SEC,
    );
    cancelSignal?.addEventListener('abort', abortRequest);
    try {
      return await withTimeout(
        clock,
        sendAuthorizedRequest(request, controller.signal).catch(
          rethrowWithReason('unreachable'),
        ),
        (BASE_TIMEOUT_SEC + transferSec) * 1000,
      );
    } catch (error) {
      abortRequest();
      return rethrowWithReason(transferSec > 0 ? 'slowTransfer' : 'timeout')(
        error,
      );
    } finally {
      cancelSignal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    async listBackups() {
      const response = await sendRequest({ method: 'GET' });
      return parseResponse(response, z.array(backupRecordSchema));
    },
    async deleteBackups() {
      await sendRequest({ method: 'DELETE' });
    },
    async readDeletionCount() {
      const response = await sendRequest({ method: 'GET' });
      return response.getHeader(DELETION_COUNT_HEADER);
    },
    async uploadBackup(fileText, deletionCount, onProgress) {
      const response = await sendRequest({
        method: 'PUT',
        headers: {
          'Content-Type': 'application/json',
          ...(deletionCount && { [DELETION_COUNT_HEADER]: deletionCount }),
        },
        body: fileText,
        fileByteCount: fileText.length,
        onProgress,
      });
      return parseResponse(response, backupRecordSchema);
    },
    async downloadBackup({ id, sizeBytes }, onProgress) {
      const response = await sendRequest({
        method: 'GET',
        backupId: id,
        fileByteCount: estimateFileByteCount(sizeBytes),
        onProgress,
      });
      return response.body;
    },
  };
}
