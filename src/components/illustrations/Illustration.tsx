import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { libraryIllustrations } from './libraryIllustrations';
import { runIllustrations } from './runIllustrations';
import { sessionIllustrations } from './sessionIllustrations';
import { settingsIllustrations } from './settingsIllustrations';
import { ILLUSTRATION_SIZE } from './shapes';

/** One for each empty state. The state's badge covers the top right 36 by 36 points. */
export const illustrations = {
  ...libraryIllustrations,
  ...runIllustrations,
  ...sessionIllustrations,
  ...settingsIllustrations,
};

export type IllustrationName = keyof typeof illustrations;

export function Illustration({
  name,
}: {
  name: IllustrationName;
}): ReactElement {
  return <Svg {...ILLUSTRATION_SIZE}>{illustrations[name]}</Svg>;
}
