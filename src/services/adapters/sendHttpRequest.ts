import type { SendHttpRequest } from '../http';

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
export const sendHttpRequest: SendHttpRequest = ({
  method,
  url,
  headers,
  body,
  signal,
  onProgress,
}) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const rejectWith = (cause: string) => (): void =>
      reject(new Error(`The ${method} request ${cause}`));
    request.open(method, url);
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    const progressSource = body === undefined ? request : request.upload;
    progressSource.onprogress = ({ loaded }) => onProgress(loaded);
    request.onload = () =>
      resolve({
        status: request.status,
        body: request.responseText,
        getHeader: name => request.getResponseHeader(name),
      });
    request.onerror = rejectWith('failed');
    request.ontimeout = rejectWith('timed out');
    request.onabort = rejectWith('was aborted');
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
