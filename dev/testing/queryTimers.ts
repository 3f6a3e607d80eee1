import {timeoutManager} from '@tanstack/react-query';
import {cleanup} from '@testing-library/react-native';

/**
 * Ends TanStack Query's timers with each test. It reschedules the removal of a pending mutation
 * indefinitely, and a mutation stays pending when its request is held or its process is killed.
 */
export function clearQueryTimersAfterEachTest() {
  const timers = new Set<NodeJS.Timeout>();
  const trackTimer = (timer: NodeJS.Timeout) => {
    timers.add(timer);
    return timer;
  };
  timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
    setTimeout: (callback, delayMs) =>
      trackTimer(setTimeout(callback, delayMs)),
    setInterval: (callback, delayMs) =>
      trackTimer(setInterval(callback, delayMs)),
    clearTimeout: timer => clearTimeout(timer),
    clearInterval: timer => clearInterval(timer),
  });

  afterEach(() => {
    // Unmounting starts timers, so it comes first.
    cleanup();
    timers.forEach(timer => clearTimeout(timer));
    timers.clear();
  });
}
