import type { Clock } from "@playwright/test";

import { type CalendarDate, type ClockTime, getEpochMsAt, toTimestamp } from "@/lib/dates";

import { TIME_ZONE, TODAY } from "./defaults";
import type { TestServer } from "./TestServer";

/** Returns the ISO 8601 timestamp of a wall-clock time in the organisation's time zone. */
export function buildTimestamp(time: ClockTime, date: CalendarDate = TODAY) {
  return toTimestamp(getEpochMsAt(date, time, TIME_ZONE));
}

/** The time of the server and of every phone in a test. It runs at normal speed. */
export class TestClock {
  private readonly browserClocks: Clock[] = [];
  private offsetMs = 0;

  constructor(private readonly server: TestServer) {}

  getEpochMs() {
    return Date.now() + this.offsetMs;
  }

  async attachBrowserClock(browserClock: Clock) {
    await browserClock.install({ time: this.getEpochMs() });
    this.browserClocks.push(browserClock);
  }

  /** Moving forward fires each due timer of the phones once, as waking from sleep does. */
  setTime(time: ClockTime, date: CalendarDate = TODAY) {
    return this.advanceTime(getEpochMsAt(date, time, TIME_ZONE) - this.getEpochMs());
  }

  async advanceTime(durationMs: number) {
    this.offsetMs += durationMs;
    await this.server.setTime(this.getEpochMs());
    for (const browserClock of this.browserClocks) {
      if (durationMs > 0) await browserClock.fastForward(durationMs);
      await browserClock.setSystemTime(this.getEpochMs());
    }
  }
}
