import { screen } from "@testing-library/react-native";

import {
  getAccessibleName,
  getLabel,
  getOwnText,
  getRole,
  getStyle,
  type HostElement,
  isControl,
  isHiddenFromScreenReader,
  listElements,
} from "./hostElements";

const MIN_TARGET_SIZE = 44;

const RAW_VALUE_PATTERNS = {
  "a missing translation": /\[missing /,
  "an unfilled placeholder": /\{\{\w+\}\}/,
  "a UUID": /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i,
  "an ISO date": /\d{4}-\d{2}-\d{2}/,
  "a JavaScript value": /\b(undefined|null|NaN)\b|\[object /,
};

/** Jest computes no layout, so a target is measured by the sizes that its styles declare. */
function hasMinimumTargetSize(control: HostElement) {
  const { width, minWidth, height, minHeight, flex } = getStyle(control);
  if (flex !== 1) return Math.min(minWidth ?? width, minHeight ?? height) >= MIN_TARGET_SIZE;

  // An input or a tab takes its width from its row, so only its height is known.
  const containerHeight = control.ancestors.map((parent) => getStyle(parent).height).find(Boolean);
  return (minHeight ?? height ?? containerHeight) >= MIN_TARGET_SIZE;
}

function findControlViolations(control: HostElement) {
  const name = getAccessibleName(control);
  const violations = [];
  if (!getRole(control)) violations.push("has no role");
  if (!name) violations.push("has no accessible name");
  if (!hasMinimumTargetSize(control)) violations.push(`is smaller than ${MIN_TARGET_SIZE} pt`);
  if (control.ancestors.some(({ props }) => props.accessible)) {
    violations.push("is inside an accessible element");
  }
  return violations.map((violation) => `Control "${name}" ${violation}`);
}

function findRawValueViolations(text = "") {
  return Object.entries(RAW_VALUE_PATTERNS)
    .filter(([, pattern]) => pattern.test(text))
    .map(([description]) => `Text "${text}" contains ${description}`);
}

function findTextViolations(element: HostElement) {
  const { type, props } = element;
  const ownText = getOwnText(element);
  if (ownText && type !== "Text") return [`Text "${ownText}" is outside <Text>`];

  const inputTexts = type === "TextInput" ? [props.value, props.placeholder] : [];
  return [ownText, getLabel(element), ...inputTexts].flatMap(findRawValueViolations);
}

/** Returns a description of each accessibility or text defect in the rendered tree. */
export function findScreenViolations() {
  const elements = listElements([screen.toJSON()].flat());
  const exposedElements = elements.filter((element) => !isHiddenFromScreenReader(element));
  const hasHeading = exposedElements.some((element) => getRole(element) === "heading");
  return [
    ...(hasHeading ? [] : ["The screen has no heading"]),
    ...exposedElements.filter(isControl).flatMap(findControlViolations),
    ...elements.flatMap(findTextViolations),
  ];
}
