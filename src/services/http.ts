export interface HttpRequest {
  method: 'GET' | 'PUT' | 'DELETE';
  url: string;
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
  /** Receives the bytes of `body` sent so far or, without a `body`, the bytes received. */
  onProgress(byteCount: number): void;
}

export interface HttpResponse {
  status: number;
  body: string;
  getHeader(name: string): string | null;
}

/** Resolves with any status. Rejects after a network error, or when `signal` aborts. */
export type SendHttpRequest = (request: HttpRequest) => Promise<HttpResponse>;
