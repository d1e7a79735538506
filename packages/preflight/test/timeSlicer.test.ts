import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTimeSlicer } from '../src/timeSlicer';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

test('returns to the event loop only after 6 ms of work', async () => {
  const yieldControl = createTimeSlicer(new AbortController());
  vi.advanceTimersByTime(5);
  await yieldControl();
  vi.advanceTimersByTime(1);
  void yieldControl();
  expect(vi.getTimerCount()).toBe(1);
});

test('blocks while paused and resumes afterwards', async () => {
  const isPaused = vi.fn(() => true);
  const onResume = vi.fn();
  void createTimeSlicer({ isPaused, signal: new AbortController().signal })().then(onResume);
  await vi.advanceTimersByTimeAsync(5000);
  expect(onResume).not.toHaveBeenCalled();

  isPaused.mockReturnValue(false);
  await vi.runAllTimersAsync();
  expect(onResume).toHaveBeenCalledTimes(1);
});

test('rejects when aborted during a pause', async () => {
  const controller = new AbortController();
  const outcome = createTimeSlicer({ isPaused: () => true, signal: controller.signal })().catch(
    error => error,
  );
  controller.abort();
  await vi.runAllTimersAsync();
  expect(await outcome).toBeInstanceOf(Error);
});
