import type { Page } from '@playwright/test';
import { isDeepStrictEqual } from 'node:util';

import { expect } from '../preview';
import type { Control, Point } from './pageControls';

/** A control's whole name, or a pattern for it. */
export type ControlName = string | RegExp;

/** What a stray tap could delete, start or advance. */
interface AppState {
  controls: Control[];
  headings: string[];
  player: string;
}

const CLOSE_CONTROL_NAME = /^(Dismiss|Back|Close.*|Discard.*|Minimize)$/;
/** A screen with changes takes two taps to close. */
const MAX_CLOSE_COUNT = 2;
const POLL_OPTIONS = { intervals: [20], timeout: 10_000 };

export function matchesName({ name }: Control, pattern: ControlName): boolean {
  return typeof pattern === 'string' ? name === pattern : pattern.test(name);
}

/** Opens one screen or sheet, and double-taps its controls. */
export class DoubleTapDriver {
  /** The state at launch, and after each step of `path`. */
  private readonly pathStates: AppState[] = [];

  constructor(
    private readonly page: Page,
    private readonly launchApp: () => Promise<void>,
    /** The controls that lead from the first screen to the tested one. */
    private readonly path: ControlName[],
  ) {}

  /** Launches the app, follows `path`, and returns the controls at its end. */
  async launch(): Promise<Control[]> {
    await this.launchApp();
    await this.followPath(0);
    return this.pathStates[this.path.length].controls;
  }

  /** Expects that a double tap on the control ends in the state of a single tap. */
  async checkControl(index: number): Promise<void> {
    await this.returnToPathEnd();
    const point = await this.tapControl(index);
    const singleTapState = await this.readStableState();
    // The click count dates this tap 200 ms after the first (`spaceOutClicks`).
    await this.page.mouse.move(point.x, point.y);
    await this.page.mouse.down({ clickCount: 2 });
    await this.page.mouse.up({ clickCount: 2 });
    const doubleTapState = await this.readStableState();
    if (isDeepStrictEqual(doubleTapState, singleTapState)) return;

    // The difference can also be a slow result of the first tap.
    await this.launch();
    await this.tapControl(index);
    await expect
      .poll(() => this.readStableState(), POLL_OPTIONS)
      .toEqual(doubleTapState);
  }

  private async followPath(startIndex: number): Promise<void> {
    for (let index = startIndex; index < this.path.length; index += 1) {
      await this.tapControl(await this.waitForControl(index));
    }
    await this.waitForControl(this.path.length);
  }

  /** Records the state before a step, and returns the index of that step's control. */
  private async waitForControl(stepIndex: number): Promise<number> {
    const pattern = this.path[stepIndex] ?? /./;
    let controlIndex = -1;
    await expect(async () => {
      const state = await this.readStableState();
      this.pathStates[stepIndex] = state;
      controlIndex = state.controls.findIndex(it => matchesName(it, pattern));
      expect(controlIndex, `index of ${pattern}`).not.toBe(-1);
    }).toPass(POLL_OPTIONS);
    return controlIndex;
  }

  /** Closes what the last tap opened, or opens what it closed. A launch is slower. */
  private async returnToPathEnd(): Promise<void> {
    const [endState, previousState] = this.pathStates.toReversed();
    for (let closeCount = 0; closeCount <= MAX_CLOSE_COUNT; closeCount += 1) {
      const state = await this.readStableState();
      if (isDeepStrictEqual(state, endState)) return;
      if (isDeepStrictEqual(state, previousState)) {
        await this.followPath(this.path.length - 1);
        if (isDeepStrictEqual(this.pathStates.at(-1), endState)) return;
        break;
      }
      const closeIndex = state.controls.findLastIndex(control =>
        matchesName(control, CLOSE_CONTROL_NAME),
      );
      if (closeIndex === -1 || closeCount === MAX_CLOSE_COUNT) break;
      await this.tapControl(closeIndex);
    }
    await this.launch();
  }

  private async tapControl(index: number): Promise<Point> {
    const handle = await this.page.waitForFunction(
      controlIndex => window.pageControls.revealControl(controlIndex),
      index,
      { timeout: POLL_OPTIONS.timeout },
    );
    const point = (await handle.jsonValue())!;
    await this.page.mouse.click(point.x, point.y);
    return point;
  }

  /** Resolves once the app accepts taps, nothing is loading, and the state has lasted for two frames. */
  private readStableState(): Promise<AppState> {
    return this.page.evaluate(async () => {
      const { music, store } = window.splitbeatPreview!;
      const readState = () => ({
        controls: window.pageControls.listControls(),
        headings: [...document.querySelectorAll('[role=heading]')]
          .filter(heading => !heading.closest('[aria-hidden=true]'))
          .map(heading => heading.textContent),
        player: `${music.getStatus()} ${music.getCurrentTrack()?.id}`,
      });
      const loadingSelector =
        '[aria-busy=true], [role=progressbar]:not([aria-valuenow])';

      let previousJson = '';
      for (let stableCount = 0; stableCount < 2;) {
        await store.getState().appProcess?.waitForWrites();
        await new Promise(requestAnimationFrame);
        const json = JSON.stringify(readState());
        const isStable =
          json === previousJson &&
          window.pageControls.isInteractive() &&
          !document.querySelector(loadingSelector);
        stableCount = isStable ? stableCount + 1 : 0;
        previousJson = json;
      }
      return readState();
    });
  }
}
