import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import type { LibraryLookup } from '../../library/models/track';
import { runInSlices } from '../../utils/timeSlices';
import type { Session } from '../../sessions/models/session';
import { createSongOrder, type SongOrder } from '../models/songOrder';

interface SongOrderState {
  /** Null until the first order is ready. It then stays until the next one is. */
  order: SongOrder | null;
  reshuffleSongs: () => void;
}

/** The songs that `session` will play. Pass null while it is not valid. */
export function useSongOrder(
  session: Session | null,
  lookup: LibraryLookup,
): SongOrderState {
  const { random } = useServices();
  const [seed, setSeed] = useState(() => random.createSeed());
  const [order, setOrder] = useState<SongOrder | null>(null);

  useEffect(() => {
    if (session === null) return;
    let isCurrent = true;
    void runInSlices(createSongOrder(session, lookup, seed)).then(nextOrder => {
      if (isCurrent) setOrder(nextOrder);
    });
    return () => {
      isCurrent = false;
    };
  }, [lookup, seed, session]);

  return {
    order: session && order,
    reshuffleSongs: () => setSeed(random.createSeed()),
  };
}
