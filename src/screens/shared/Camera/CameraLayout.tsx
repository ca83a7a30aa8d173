import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column } from "@/components/Layout";
import { RADIUS, SCREEN_MARGIN, SPACING } from "@/theme/metrics";

interface Props {
  picture: ReactNode;
  children: ReactNode;
}

/** Keeps the picture at the same position in the viewfinder and in the review. */
export function CameraLayout({ picture, children }: Props): ReactNode {
  return (
    <>
      <Column fill justify="center">
        <Column style={styles.picture}>{picture}</Column>
      </Column>
      <Column justify="center" gap="md" style={styles.controls}>
        {children}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  // The sensor's proportions, so that the viewfinder shows what the photo will contain.
  picture: {
    alignSelf: "center",
    width: "100%",
    maxHeight: "100%",
    aspectRatio: 3 / 4,
    overflow: "hidden",
    borderRadius: RADIUS.card,
  },
  controls: { minHeight: 116, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.lg },
});
