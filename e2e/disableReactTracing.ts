/**
 * Runs in the browser. Where these two methods exist, React's development build
 * reports each element and render to DevTools, which nearly doubles its time.
 * Its warnings do not depend on them.
 */
export function disableReactTracing(): void {
  Object.assign(console, { createTask: undefined, timeStamp: undefined });
}
