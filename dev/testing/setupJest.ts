// A test without JSX renders nothing, so it does not wait for React Native to load.
if (expect.getState().testPath?.endsWith('.tsx')) require('./setupRendering');

// `runInSlices` waits for a real timer once `performance.now` has moved by 8 ms.
// On a busy machine, the manual clock would pass work that is still waiting.
const frozenNowMs = performance.now();
performance.now = () => frozenNowMs;
