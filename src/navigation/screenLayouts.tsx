import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DeferredMount } from '../components/DeferredMount';
import { MiniPlayerContext } from '../components/ScreenFrame';
import { ToastScope } from '../components/Toast';
import { MiniPlayer } from '../playback/components/MiniPlayer';

interface LayoutProps {
  children: ReactElement;
}

const miniPlayer = <MiniPlayer />;

function ScreenLayout({ children }: LayoutProps): ReactElement {
  return (
    <ToastScope isFrontmost={useIsFocused()}>
      <DeferredMount>{children}</DeferredMount>
    </ToastScope>
  );
}

/** For a screen that slides up over the others. */
export function renderModalLayout({ children }: LayoutProps): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}

/** For every other screen. It shows the mini player during a run. */
export function renderBrowsingLayout({ children }: LayoutProps): ReactElement {
  return (
    <MiniPlayerContext value={miniPlayer}>
      <ScreenLayout>{children}</ScreenLayout>
    </MiniPlayerContext>
  );
}
