import type { Page } from '@playwright/test';
import { isDeepStrictEqual } from 'node:util';

import { expect } from '../preview';
import type { Control, Point } from './pageControls';
import { readStableState, type AppState } from './readStableState';

/** A control's whole name, or a pattern for it. */
export type ControlName = string | RegExp;

const CLOSE_CONTROL_NAME = /^(Dismiss|Back|Close.*|Discard.*|Minimize)$/;
/** A screen with changes takes two taps to close. */
const MAX_CLOSE_COUNT = 2;
const MAX_REVEAL_ATTEMPT_COUNT = 100;
const POLL_OPTIONS = { intervals: [20], timeout: 10_000 };

export function matchesName({ name }: Control, pattern: ControlName): boolean {
  return typeof pattern === 'string' ? name === pattern : pattern.test(name);
}

const findControlIndex = (state: AppState, pattern: ControlName): number =>
  state.controls.findIndex(control => matchesName(control, pattern));

/** Opens one screen or sheet, and double-taps its controls. */
export class DoubleTapDriver {
  /** The state at launch, and after each step of `path`. */
  private pathStates: AppState[] = [];

  constructor(
    private readonly page: Page,
    private readonly launchApp: () => Promise<void>,
    /** The controls that lead from the first screen to the tested one. */
    private readonly path: ControlName[],
  ) {}

  /** Launches the app, follows `path`, and returns the controls at its end. */
  async launch(): Promise<Control[]> {
    await this.launchApp();
    this.pathStates = [];
    for (const name of this.path) {
      await this.tapControl(
        findControlIndex(await this.recordState(name), name),
      );
    }
    return (await this.recordState(/./)).controls;
  }

  /** Expects that a double tap on the control ends in the state of a single tap. */
  async checkControl(index: number): Promise<void> {
    if (!(await this.returnToPathEnd())) await this.launch();
    const point = await this.tapControl(index);
    const singleTapState = await this.readState();
    // The click count dates this tap 200 ms after the first (`spaceOutClicks`).
    await this.page.mouse.move(point.x, point.y);
    await this.page.mouse.down({ clickCount: 2 });
    await this.page.mouse.up({ clickCount: 2 });
    const doubleTapState = await this.readState();
    if (isDeepStrictEqual(doubleTapState, singleTapState)) return;

    // The difference can also be a slow result of the first tap.
    await this.launch();
    await this.tapControl(index);
    await expect
      .poll(() => this.readState(), POLL_OPTIONS)
      .toEqual(doubleTapState);
  }

  /** Waits for a state that differs from the last one of `pathStates` and has the control `name`. */
  private async recordState(name: ControlName): Promise<AppState> {
    let state!: AppState;
    await expect(async () => {
      state = await this.readState();
      expect(state).not.toEqual(this.pathStates.at(-1));
      expect(findControlIndex(state, name), `index of ${name}`).not.toBe(-1);
    }).toPass(POLL_OPTIONS);
    this.pathStates.push(state);
    return state;
  }

  /**
   * Closes views until one of `pathStates` shows, and follows `path` from
   * there, which is faster than a launch. Returns whether it reached the end.
   */
  private async returnToPathEnd(): Promise<boolean> {
    for (let closeCount = 0; ; closeCount += 1) {
      const state = await this.readState();
      const stepIndex = this.pathStates.findLastIndex(pathState =>
        isDeepStrictEqual(pathState, state),
      );
      if (stepIndex !== -1) return this.repeatSteps(stepIndex);
      const closeIndex = state.controls.findLastIndex(control =>
        matchesName(control, CLOSE_CONTROL_NAME),
      );
      if (closeIndex === -1 || closeCount === MAX_CLOSE_COUNT) return false;
      await this.tapControl(closeIndex);
    }
  }

  /** Returns false once a step does not lead to its state in `pathStates`. */
  private async repeatSteps(startIndex: number): Promise<boolean> {
    for (let index = startIndex; index < this.path.length; index += 1) {
      await this.tapControl(
        findControlIndex(this.pathStates[index], this.path[index]),
      );
      const state = await this.readState();
      if (!isDeepStrictEqual(state, this.pathStates[index + 1])) return false;
    }
    return true;
  }

  private async tapControl(index: number): Promise<Point> {
    for (let attempt = 0; attempt < MAX_REVEAL_ATTEMPT_COUNT; attempt += 1) {
      const point = await this.page.evaluate(
        controlIndex => window.pageControls.revealControl(controlIndex),
        index,
      );
      if (point) {
        await this.page.mouse.click(point.x, point.y);
        return point;
      }
      // The layout can still change after a scroll.
      await this.readState();
    }
    throw new Error(`The control at index ${index} is covered or missing`);
  }

  private readState(): Promise<AppState> {
    return this.page.evaluate(readStableState);
  }
}
