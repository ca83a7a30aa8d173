import { AccessibilityInfo, Platform } from "react-native";

import { renderComponent } from "@test/renderComponent";

import { Banner } from "./Banner";

const announceForAccessibility = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announceForAccessibility.mockClear());

test("a failure is announced explicitly only on iOS, which has no live regions", async () => {
  await renderComponent(<Banner tone="danger" title="Not saved" />);

  expect(announceForAccessibility.mock.calls).toEqual(Platform.OS === "ios" ? [["Not saved"]] : []);
});

test("a warning does not interrupt the screen reader", async () => {
  await renderComponent(<Banner tone="warning" title="No connection" />);

  expect(announceForAccessibility).not.toHaveBeenCalled();
});
