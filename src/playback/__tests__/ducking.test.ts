import { createTestServices } from '../../../dev/testing/testServices';
import { waitForDelay } from '../../utils/waitForDelay';
import { createDucking, MAX_DUCKING_MS } from '../ducking';

function createTestDucking() {
  const services = createTestServices();
  const { audioSession, clock } = services;
  const { runDucked } = createDucking({ services, logEvent: jest.fn() });
  return {
    audioSession,
    clock,
    setDucked: jest.spyOn(audioSession, 'setDucked'),
    duckFor: (durationMs: number) =>
      runDucked('Test', () => waitForDelay(clock, durationMs)),
  };
}

test('restores the volume only after the last operation', async () => {
  const { clock, duckFor, setDucked } = createTestDucking();
  void duckFor(1000);
  void duckFor(3000);

  await clock.advanceBy(2000);
  expect(setDucked.mock.calls).toEqual([[true]]);

  await clock.advanceBy(2000);
  expect(setDucked.mock.calls).toEqual([[true], [false]]);
});

test('restores the volume when an operation times out', async () => {
  const { audioSession, clock, duckFor } = createTestDucking();

  const result = clock.advanceUntilSettled(duckFor(10 * MAX_DUCKING_MS));

  await expect(result).rejects.toThrow('No response');
  expect(audioSession.isDucked).toBe(false);
});

test('retries a failed deactivation', async () => {
  const { audioSession, clock, duckFor, setDucked } = createTestDucking();
  void duckFor(1000);
  await clock.advanceBy(500);
  const error = new Error('The session is busy');
  setDucked.mockRejectedValueOnce(error).mockRejectedValueOnce(error);

  await clock.advanceBy(2000);

  expect(audioSession.isDucked).toBe(false);
});

test('does not let a retry cut the next operation', async () => {
  const { audioSession, clock, duckFor, setDucked } = createTestDucking();
  void duckFor(1000);
  await clock.advanceBy(500);
  setDucked.mockRejectedValueOnce(new Error('The session is busy'));
  await clock.advanceBy(550);

  void duckFor(3000);
  await clock.advanceBy(2000);

  expect(audioSession.isDucked).toBe(true);
});

test('resets the session after a failed activation', async () => {
  const { clock, duckFor, setDucked } = createTestDucking();
  setDucked.mockRejectedValueOnce(new Error('A call is active'));

  const result = clock.advanceUntilSettled(duckFor(1000));

  await expect(result).rejects.toThrow('A call is active');
  expect(setDucked).toHaveBeenLastCalledWith(false);
});
