import end from '../../../assets/tones/end.wav';
import rest from '../../../assets/tones/rest.wav';
import tick from '../../../assets/tones/tick.wav';
import work from '../../../assets/tones/work.wav';
import type { ToneName } from '../cueServices';

/** `dev/scripts/generateTones.ts` writes these files. */
export const toneAssetIds: Record<ToneName, number> = { tick, work, rest, end };
