import type { Clock } from './clock';

export function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return new Promise(resolve => clock.setTimeout(resolve, delayMs));
}
