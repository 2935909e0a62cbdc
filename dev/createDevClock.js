/** Returns a running clock that is `offsetMs` ahead of the system clock. */
export function createDevClock(offsetMs = 0) {
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    setNow(instant) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
    advance(durationMs) {
      offsetMs += durationMs;
    }
  };
}
