import { useWindowDimensions } from "react-native";

const MIN_TWO_COLUMN_WIDTH = 350;

/** True when, at the user's text size, a row has no room for a status beside its text. */
export function useNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
