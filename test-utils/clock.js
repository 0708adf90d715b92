/** Fakes the date and the timers. React's act() needs the microtask functions to stay real. */
export function setFakeTime(time) {
  jest.useFakeTimers({
    now: new Date(time),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}
