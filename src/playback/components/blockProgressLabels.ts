import { formatClock } from '../../formatting/formatClock';
import { formatEnding } from '../../sessions/models/blockLabels';
import type { Ending } from '../../sessions/models/session';
import type { RunProgress } from '../models/runProgress';

interface BlockProgressLabels {
  /** The large number, such as `11:18`. */
  value: string;
  /** Follows `value`, such as `left of 20 min`. */
  caption: string;
  /** Both in few words, such as `11:18 left`. */
  summary: string;
}

export function formatBlockProgress(
  ending: Ending,
  { blockElapsedSec, blockRemainingSec, blockTrackCount }: RunProgress,
): BlockProgressLabels {
  if (blockRemainingSec !== null) {
    const value = formatClock(Math.ceil(blockRemainingSec));
    return blockRemainingSec > 0
      ? {
          value,
          caption: `left of ${formatEnding(ending)}`,
          summary: `${value} left`,
        }
      : { value, caption: 'last song', summary: 'Last song' };
  }
  if (ending.endRule === 'songCount') {
    const value = `${blockTrackCount} of ${ending.endValue}`;
    return { value, caption: 'songs done', summary: `${value} done` };
  }
  const value = formatClock(blockElapsedSec);
  return { value, caption: formatEnding(ending).toLowerCase(), summary: value };
}
