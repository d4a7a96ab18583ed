// A test without JSX renders nothing, so it does not wait for React Native to load.
if (expect.getState().testPath?.endsWith('.tsx')) require('./setupRendering');

// A slice ends after 8 ms of real time and then waits for a real timer. On a
// busy machine, the manual clock would pass work that is still waiting.
jest.mock('../../src/utils/timeSlices', () => {
  const timeSlices = jest.requireActual('../../src/utils/timeSlices');
  return {
    ...timeSlices,
    runInSlices: async (task: unknown) => timeSlices.runToCompletion(task),
  };
});
