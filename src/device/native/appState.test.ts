import { AppState } from "react-native";

import { isInForeground, subscribeToForeground } from "./appState";

test.each([
  ["active", true],
  ["inactive", true],
  ["background", false],
  ["unknown", false],
] as const)("app state %s is in the foreground: %s", (state, expected) => {
  AppState.currentState = state;

  expect(isInForeground()).toBe(expected);
});

test.each([
  ["active", [true]],
  ["inactive", []],
  ["background", [false]],
] as const)("a change to %s reports %j", (state, expectedReports) => {
  const reports: boolean[] = [];
  subscribeToForeground((inForeground) => reports.push(inForeground));

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

  expect(reports).toEqual(expectedReports);
});
