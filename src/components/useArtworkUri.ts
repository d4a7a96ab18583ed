import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { getArtworkUriCache } from './artworkUriCache';

const MAX_CACHED_URI_COUNT = 1000;
/** Two request sizes, so that the rows and mosaics of a track share one image. */
const THUMBNAIL_PX = 180;
const FULL_SIZE_PX = 1024;
const MAX_THUMBNAIL_POINTS = 90;

export function isThumbnail(size: number): boolean {
  return size <= MAX_THUMBNAIL_POINTS;
}

function addToCache(
  cache: Map<string, string>,
  key: string,
  uri: string,
): void {
  cache.set(key, uri);
  const [oldestKey] = cache.keys();
  if (cache.size > MAX_CACHED_URI_COUNT && oldestKey) cache.delete(oldestKey);
}

/** Undefined while loading, and null without artwork. Never the URI of a previous `trackId`. */
export function useArtworkUri(
  trackId: string,
  size: number,
): string | null | undefined {
  const { music } = useServices();
  const sizePx = isThumbnail(size) ? THUMBNAIL_PX : FULL_SIZE_PX;
  const key = `${sizePx}:${trackId}`;
  const [result, setResult] = useState<{ key: string; uri: string | null }>();
  const uri =
    result?.key === key ? result.uri : getArtworkUriCache(music).get(key);
  const isLoading = uri === undefined;

  useEffect(() => {
    if (!isLoading) return;
    let isCurrent = true;
    void music
      .resolveArtwork(trackId, sizePx)
      // Null is not cached, so the next mount requests the artwork again.
      .catch(() => null)
      .then(resolvedUri => {
        if (resolvedUri !== null)
          addToCache(getArtworkUriCache(music), key, resolvedUri);
        if (isCurrent) setResult({ key, uri: resolvedUri });
      });
    return () => {
      isCurrent = false;
    };
  }, [isLoading, key, music, sizePx, trackId]);

  return uri;
}
