import { startRetryingListener } from './retryingListener';

function startListener() {
  const subscribe = jest.fn((_controls) => jest.fn());
  const listener = startRetryingListener(subscribe);
  return { subscribe, listener, controls: subscribe.mock.calls[0][0] };
}

function measureRetryDelayMs(controls) {
  const startMs = Date.now();
  controls.scheduleRetry();
  jest.runOnlyPendingTimers();
  return Date.now() - startMs;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('resubscribes after an error', () => {
  const { subscribe, controls } = startListener();
  controls.scheduleRetry();
  jest.runOnlyPendingTimers();
  expect(subscribe).toHaveBeenCalledTimes(2);
});

it('doubles the retry delay up to 15 seconds', () => {
  const { controls } = startListener();
  const delaysMs = Array.from({ length: 6 }, () => measureRetryDelayMs(controls));
  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 15_000, 15_000]);
});

it('returns to the initial delay after resetBackoff', () => {
  const { controls } = startListener();
  measureRetryDelayMs(controls);
  controls.resetBackoff();
  expect(measureRetryDelayMs(controls)).toBe(1000);
});

it('cancels a scheduled retry when stopped', () => {
  const { subscribe, listener, controls } = startListener();
  controls.scheduleRetry();
  listener.stop();
  jest.runOnlyPendingTimers();
  expect(subscribe).toHaveBeenCalledTimes(1);
});
