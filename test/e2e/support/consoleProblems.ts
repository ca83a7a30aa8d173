import type { BrowserContext } from "@playwright/test";

/** Chromium logs this for every 4xx, 5xx or refused request, which the app may well handle. */
const FAILED_REQUEST_PREFIX = "Failed to load resource";

/** Appends each console error, console warning and uncaught exception to `problems`. */
export function recordConsoleProblems(context: BrowserContext, problems: string[]) {
  context.on("weberror", (webError) => problems.push(`uncaught: ${webError.error().stack}`));
  context.on("console", (message) => {
    const isProblem = ["error", "warning"].includes(message.type());
    if (isProblem && !message.text().startsWith(FAILED_REQUEST_PREFIX)) {
      problems.push(`${message.type()}: ${message.text()}`);
    }
  });
}
