import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { getArtworkUriCache } from './artworkUriCache';

const MAX_CACHED_URI_COUNT = 1000;
/** Two request sizes, so that the rows and mosaics of a track share one image. */
const THUMBNAIL_PX = 180;
const FULL_SIZE_PX = 1024;
const MAX_THUMBNAIL_POINTS = 90;

function addToCache(
  cache: Map<string, string>,
  key: string,
  uri: string,
): void {
  cache.set(key, uri);
  const [oldestKey] = cache.keys();
  if (cache.size > MAX_CACHED_URI_COUNT && oldestKey) cache.delete(oldestKey);
}

/** Null while loading and without artwork. Never the URI of a previous `trackId`. */
export function useArtworkUri(trackId: string, size: number): string | null {
  const { music } = useServices();
  const sizePx = size > MAX_THUMBNAIL_POINTS ? FULL_SIZE_PX : THUMBNAIL_PX;
  const key = `${sizePx}:${trackId}`;
  const [resolved, setResolved] = useState<{ key: string; uri: string }>();
  const uri =
    resolved?.key === key
      ? resolved.uri
      : (getArtworkUriCache(music).get(key) ?? null);
  const isResolved = uri !== null;

  useEffect(() => {
    if (isResolved) return;
    let isCurrent = true;
    music.resolveArtwork(trackId, sizePx).then(
      resolvedUri => {
        if (resolvedUri === null) return;
        addToCache(getArtworkUriCache(music), key, resolvedUri);
        if (isCurrent) setResolved({ key, uri: resolvedUri });
      },
      // The placeholder stays, and the next mount requests the artwork again.
      () => undefined,
    );
    return () => {
      isCurrent = false;
    };
  }, [isResolved, key, music, sizePx, trackId]);

  return uri;
}
