/**
 * Runs in the browser. A test clicks faster than a user, and at a pace that
 * depends on the machine's load. This dates each click 1 s after the previous
 * one, and the second click of a double click 200 ms after the first.
 */
export function spaceOutClicks(): void {
  let timeMs = 0;
  addEventListener(
    'mousedown',
    event => {
      timeMs += event.detail > 1 ? 200 : 1000;
      Object.defineProperty(event, 'timeStamp', { value: timeMs });
    },
    { capture: true },
  );
  addEventListener(
    'click',
    event => Object.defineProperty(event, 'timeStamp', { value: timeMs }),
    { capture: true },
  );
}
