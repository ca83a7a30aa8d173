import { render } from "@testing-library/react-native";
import { Pressable, Switch, Text, TextInput, View } from "react-native";

import { findScreenViolations } from "./auditRules";

const TARGET_SIZE = { minWidth: 44, minHeight: 44 };

function SaveButton(props) {
  return (
    <Pressable role="button" style={TARGET_SIZE} onPress={() => {}} {...props}>
      {props.children ?? <Text>Save</Text>}
    </Pressable>
  );
}

function auditContent(content) {
  render(
    <View>
      <Text role="heading">Title</Text>
      {content}
    </View>,
  );
  return findScreenViolations();
}

test("accepts a heading and a named button of 44 pt", () => {
  expect(auditContent(<SaveButton />)).toEqual([]);
});

test("reports a screen whose only heading is hidden", () => {
  render(
    <View aria-hidden>
      <Text role="heading">Previous screen</Text>
    </View>,
  );

  expect(findScreenViolations()).toEqual(["The screen has no heading"]);
});

test("reports a control without a role", () => {
  expect(auditContent(<SaveButton role={undefined} />)).toEqual(['Control "Save" has no role']);
});

test.each([
  { kind: "an input", control: <TextInput placeholder="Name" style={TARGET_SIZE} /> },
  { kind: "a switch with aria-label", control: <Switch aria-label="On" style={TARGET_SIZE} /> },
  {
    kind: "a button with hidden content",
    control: (
      <SaveButton>
        <Text aria-hidden>Save</Text>
      </SaveButton>
    ),
  },
])("reports $kind as unnamed", ({ control }) => {
  expect(auditContent(control)).toEqual(['Control "" has no accessible name']);
});

test.each([{ width: 43, height: 44 }, { width: 44, height: 43 }, { flex: 1 }, {}])(
  "reports a target with the style %j as too small",
  (style) => {
    expect(auditContent(<SaveButton style={style} />)).toEqual([
      'Control "Save" is smaller than 44 pt',
    ]);
  },
);

test("accepts a target that fills a container of 44 pt", () => {
  const tabBar = (
    <View style={{ height: 44 }}>
      <SaveButton style={{ flex: 1 }} />
    </View>
  );

  expect(auditContent(tabBar)).toEqual([]);
});

test("reports a control that VoiceOver cannot reach", () => {
  const group = (
    <View accessible>
      <SaveButton />
    </View>
  );

  expect(auditContent(group)).toEqual(['Control "Save" is inside an accessible element']);
});

test("reports a number rendered outside <Text>", () => {
  expect(auditContent(0)).toEqual(['Text "0" is outside <Text>']);
});

test.each([
  ['[missing "es.home.title" translation]', "a missing translation"],
  ["Hello, {{name}}", "an unfilled placeholder"],
  ["3f2b8c1e-9d4a-4e6f-8a7b-1c2d3e4f5a6b", "a UUID"],
  ["Since 2026-03-16T15:00:00Z", "an ISO date"],
  ["Zone undefined", "a JavaScript value"],
  ["Chain: null", "a JavaScript value"],
  ["NaN km", "a JavaScript value"],
  ["[object Object]", "a JavaScript value"],
])("reports the text %s", (text, description) => {
  expect(auditContent(<Text>{text}</Text>)).toEqual([`Text "${text}" contains ${description}`]);
});

test.each([
  { kind: "a label", control: <SaveButton aria-label="null" /> },
  { kind: "an input", control: <TextInput aria-label="Code" value="null" style={TARGET_SIZE} /> },
])("reports a raw value in $kind", ({ control }) => {
  expect(auditContent(control)).toEqual(['Text "null" contains a JavaScript value']);
});
