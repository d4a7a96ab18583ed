import type { Control } from './pageControls';

/** What a stray tap could delete, start or advance. */
export interface AppState {
  controls: Control[];
  headings: string[];
  player: string;
}

/**
 * Runs in the browser. Resolves once the app accepts taps, nothing is loading,
 * and the state and the layout have lasted for two frames.
 */
export async function readStableState(): Promise<AppState> {
  const { music, store } = window.splitbeatPreview!;
  const readState = () => ({
    controls: window.pageControls.listControls(),
    headings: [...document.querySelectorAll('[role=heading]')]
      .filter(heading => !heading.closest('[aria-hidden=true]'))
      .map(heading => heading.textContent),
    player: `${music.getStatus()} ${music.getCurrentTrack()?.id}`,
  });
  // A toast that slides in can cover a control, and moves the end of the content.
  const readLayout = () =>
    [...document.querySelectorAll('[role=button], [role=alert]')].map(
      element => element.getBoundingClientRect().top,
    );
  const loadingSelector = [
    '[aria-busy=true]',
    '[role=progressbar]:not([aria-valuenow])',
    '[aria-modal=true] [role=progressbar][aria-label]',
  ].join();

  let previousJson = '';
  for (let stableCount = 0; stableCount < 2;) {
    await store.getState().appProcess?.waitForWrites();
    await new Promise(requestAnimationFrame);
    const json = JSON.stringify([readState(), readLayout()]);
    const isStable =
      json === previousJson &&
      window.pageControls.isInteractive() &&
      !document.querySelector(loadingSelector);
    stableCount = isStable ? stableCount + 1 : 0;
    previousJson = json;
  }
  return readState();
}
