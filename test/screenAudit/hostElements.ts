import { StyleSheet } from "react-native";
import type { ReactTestRendererJSON } from "react-test-renderer";

/** A native view in the rendered tree. */
export type HostElement = ReactTestRendererJSON & { ancestors: HostElement[] };

/** Returns `nodes` and their descendants. The `ancestors` of each are listed nearest first. */
export function listElements(nodes, ancestors: HostElement[] = []): HostElement[] {
  return (nodes ?? [])
    .filter((node) => typeof node !== "string")
    .flatMap((node) => {
      const element = { ...node, ancestors };
      return [element, ...listElements(node.children, [element, ...ancestors])];
    });
}

export function getStyle({ props }: HostElement) {
  return StyleSheet.flatten(props.style) ?? {};
}

export function getRole({ type, props }: HostElement): string | undefined {
  return type === "TextInput" ? "textbox" : (props.role ?? props.accessibilityRole);
}

export function isControl({ type, props }: HostElement) {
  // The fake map's markers say nothing about the native ones, which have their own tests.
  if (props.testID === "map-marker") return false;
  // `Pressable` gives its view an `onClick` handler.
  const pressable = Boolean(props.onClick) || (type === "Text" && Boolean(props.onPress));
  return pressable || type === "TextInput" || props.accessibilityRole === "switch";
}

export function isHiddenFromScreenReader(element: HostElement) {
  return [element, ...element.ancestors].some(({ props }) => props["aria-hidden"]);
}

export function getOwnText({ children }: HostElement) {
  return (children ?? []).filter((child) => typeof child === "string").join("");
}

/** Only these components translate `aria-label`. Other native views ignore it. */
const ARIA_LABEL_TYPES = ["View", "Text", "TextInput"];

export function getLabel({ type, props }: ReactTestRendererJSON): string | undefined {
  const ariaLabel = ARIA_LABEL_TYPES.includes(type) ? props["aria-label"] : undefined;
  return ariaLabel ?? props.accessibilityLabel;
}

/** Returns what a screen reader says: the label, or else the names of the children. */
export function getAccessibleName(node: ReactTestRendererJSON | string): string {
  if (typeof node === "string") return node;
  if (node.props["aria-hidden"]) return "";
  return (getLabel(node) ?? (node.children ?? []).map(getAccessibleName).join(" ")).trim();
}
