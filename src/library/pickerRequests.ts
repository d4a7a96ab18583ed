export interface TrackRequest {
  /** How many more tracks the block can hold. */
  maxCount: number;
  /** Tracks that the block already has and cannot hold twice. */
  excludedTrackIds: readonly string[];
}

export type PickerRequest =
  | ({ kind: 'tracks' } & TrackRequest)
  | { kind: 'playlist'; selectedPlaylistId: string | null };

/**
 * Connects the screen that opens the Library Picker with the picker. Route
 * params cannot do that, since they must be serializable.
 */
export interface PickerRequests {
  getRequest(): PickerRequest | null;
  /** Resolves to the picked ids, or to null if the picker is dismissed. */
  openRequest(request: PickerRequest): Promise<string[] | null>;
  /** Has no effect unless `request` is still open. */
  closeRequest(request: PickerRequest, ids: string[] | null): void;
}

export function createPickerRequests(): PickerRequests {
  let pending: {
    request: PickerRequest;
    resolve: (ids: string[] | null) => void;
  } | null = null;

  return {
    getRequest: () => pending?.request ?? null,
    openRequest: request =>
      new Promise(resolve => {
        pending?.resolve(null);
        pending = { request, resolve };
      }),
    closeRequest(request, ids) {
      if (pending?.request !== request) return;
      pending.resolve(ids);
      pending = null;
    },
  };
}
