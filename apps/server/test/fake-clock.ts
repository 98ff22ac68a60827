/** A clock that runs with real time, and that a test can move. */
export function createFakeClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceBy(durationMs: number) {
      offsetMs += durationMs;
    },
    setTime(timestamp: string) {
      offsetMs = Date.parse(timestamp) - Date.now();
    },
  };
}
