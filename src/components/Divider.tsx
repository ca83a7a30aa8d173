import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyleHook } from "@/theme/useTheme";

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
