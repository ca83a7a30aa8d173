// `TZDate` ignores its zone if it extends the fake `Date`, so it loads before the timers are faked.
import "@date-fns/tz";

import { NOW } from "@test/factories/time";
import { killAllProcesses } from "@test/fakeDevice/AppProcess";

import { captureConsoleMessages, requireNoConsoleMessages } from "./consoleMessages";
import "./libraryMocks";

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
