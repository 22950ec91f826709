export type FakeClock = {
  getCurrentTime(): Date;
  /** `time` is an ISO 8601 timestamp or milliseconds since the epoch. */
  setTime(time: string | number): void;
  advanceMinutes(minuteCount: number): void;
};

export function createFakeClock(initialTime: string): FakeClock {
  let epochMs = new Date(initialTime).getTime();

  return {
    getCurrentTime: () => new Date(epochMs),
    setTime(time) {
      epochMs = new Date(time).getTime();
    },
    advanceMinutes(minuteCount) {
      epochMs += minuteCount * 60_000;
    },
  };
}
