import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { createFakeDevice } from "@test/fakeDevice";
import { renderApp, ROUTE_FILE_NAMES } from "@test/renderApp";
import { createTestServer } from "@test/testServer";

import { findScreenViolations } from "./auditRules";
import { SCREEN_CASES } from "./screenCases";
import { AUDIT_TIME, SERVER_DATA } from "./serverData";

/** One language per platform covers both languages without a second render. */
const LANGUAGE_TAG = Platform.OS === "ios" ? "en-US" : "es-MX";

/** Fills the dynamic segments of `route` from `params`, and appends the others as the query. */
function buildPath(route: string, params: Record<string, string>) {
  const pathname = route
    .replace(/^\(tabs\)\/|\/?index$/, "")
    .replace(/\[(\w+)\]/g, (_segment, name) => params[name]);
  const queryEntries = Object.entries(params).filter(([name]) => !route.includes(`[${name}]`));
  return `/${pathname}?${new URLSearchParams(queryEntries)}`;
}

test("every route file has a case", () => {
  const auditedFileNames = SCREEN_CASES.map(({ route }) => `./${route}.tsx`);
  const screenFileNames = ROUTE_FILE_NAMES.filter((name) => !name.endsWith("/_layout.tsx"));

  expect(new Set(auditedFileNames)).toEqual(new Set(screenFileNames));
});

test.each(SCREEN_CASES)(
  "$route shows $expectedText and passes the audit",
  async ({ user, route, params, expectedText }) => {
    jest.setSystemTime(new Date(AUDIT_TIME));
    const device = createFakeDevice(createTestServer(SERVER_DATA));
    device.phone.languageTags = [LANGUAGE_TAG];

    await renderApp({ user, device, path: buildPath(route, params) });

    await screen.findAllByText(expectedText);
    expect(findScreenViolations()).toEqual([]);
  },
);
