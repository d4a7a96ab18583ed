import { Dimensions } from 'react-native';

/** The fields of a React fiber that `findMaxFontScale` reads. */
interface Fiber {
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
  type: unknown;
}

const TEXT_SELECTOR = '[dir="auto"]';

/**
 * react-native-web drops `maxFontSizeMultiplier`, so it is read from the
 * components that render `element`. An icon has none, and does not scale.
 */
function findMaxFontScale(element: HTMLElement): number {
  const [, hostFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ??
    [];
  let fiber: Fiber | null = hostFiber?.return ?? null;
  while (fiber !== null && typeof fiber.type !== 'string') {
    const maxFontScale = fiber.memoizedProps?.maxFontSizeMultiplier;
    if (maxFontScale !== undefined) return maxFontScale;
    fiber = fiber.return;
  }
  return 1;
}

/** `font-size-adjust` sets the x-height as a share of the font size. */
function measureXHeightRatio(fontFamily: string): number {
  const probe = document.createElement('div');
  document.documentElement.append(probe);
  probe.style.cssText = `font: 1000px ${fontFamily}; position: fixed; width: 1ex`;
  const ratio = probe.offsetWidth / 1000;
  probe.remove();
  return ratio;
}

/** Unlike `font-size`, React never writes `font-size-adjust`, so no render undoes it. */
function scaleTexts(fontScale: number): void {
  let xHeightRatio: number | undefined;
  document.querySelectorAll<HTMLElement>(TEXT_SELECTOR).forEach(element => {
    const scale = Math.min(fontScale, findMaxFontScale(element));
    if (scale === 1) {
      element.style.fontSizeAdjust = '';
      return;
    }
    xHeightRatio ??= measureXHeightRatio(getComputedStyle(element).fontFamily);
    element.style.fontSizeAdjust = String(scale * xHeightRatio);
  });
}

/**
 * Emulates the Text Size setting of iOS, and returns its setter. Call it before
 * the first render, so that `useWindowDimensions` reports the emulated scale.
 */
export function emulateFontScale(): (fontScale: number) => void {
  let currentScale = 1;
  const observer = new MutationObserver(() => scaleTexts(currentScale));
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = currentScale;
  });

  return fontScale => {
    if (fontScale === currentScale) return;
    currentScale = fontScale;
    if (fontScale === 1) observer.disconnect();
    else observer.observe(document.body, { childList: true, subtree: true });
    scaleTexts(fontScale);
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
