/**
 * Runs in the browser. Resolves once no element has been added, removed or
 * loaded for as long as a transition of the app lasts. Changes of text and of
 * inline styles do not count, because timers and progress bars never rest.
 */
export async function waitForStableLayout(): Promise<void> {
  const stableDurationMs = 500;
  const stableFrameCount = 5;
  const timeoutMs = 10_000;

  // A lazy image on a covered screen, or outside the viewport, never loads.
  const isLoading = (image: HTMLImageElement): boolean => {
    if (image.complete || !image.checkVisibility({ visibilityProperty: true }))
      return false;
    const { top, bottom } = image.getBoundingClientRect();
    return bottom > 0 && top < window.innerHeight;
  };

  const startMs = performance.now();
  let changedAtMs = startMs;
  let frameCount = 0;
  const markChanged = (): void => {
    changedAtMs = performance.now();
    frameCount = 0;
  };
  const observer = new MutationObserver(markChanged);
  observer.observe(document.body, {
    attributeFilter: ['class', 'src'],
    childList: true,
    subtree: true,
  });

  while (performance.now() - startMs < timeoutMs) {
    await new Promise(requestAnimationFrame);
    frameCount += 1;
    if ([...document.images].some(isLoading)) markChanged();
    const stableMs = performance.now() - changedAtMs;
    if (stableMs >= stableDurationMs && frameCount >= stableFrameCount) break;
  }
  observer.disconnect();
}
