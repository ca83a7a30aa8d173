// `TZDate` ignores its zone if it extends the fake `Date`, so it loads before the timers are faked.
import "@date-fns/tz";

import { NOW } from "@test/factories/time";
import { killAllProcesses } from "@test/fakeDevice/AppProcess";

import { captureConsoleMessages, requireNoConsoleMessages } from "./consoleMessages";
import "./libraryMocks";

// React calls this for every component that it renders, and the preset's `jest.fn` retains each call.
performance.now = Date.now;
// React captures a stack for every element. This is Node's default depth; Jest raises it to 100.
Error.stackTraceLimit = 10;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  captureConsoleMessages();
});

afterEach(() => {
  // Ends every session, also one that waits for a reply and so could not sign out.
  killAllProcesses();
  requireNoConsoleMessages();
});

afterAll(requireNoConsoleMessages);
