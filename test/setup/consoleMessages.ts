import { format } from "node:util";

const messages: string[] = [];

function recordMessage(...parts: unknown[]) {
  messages.push(format(...parts));
}

export function captureConsoleMessages() {
  console.error = recordMessage;
  console.warn = recordMessage;
}

/** Returns the errors and warnings logged so far, which then no longer fail the test. */
export function takeConsoleMessages() {
  return messages.splice(0);
}

export function requireNoConsoleMessages() {
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${takeConsoleMessages().join("\n\n")}`);
  }
}
