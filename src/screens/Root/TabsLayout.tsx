import { Tabs } from "expo-router/js-tabs";
import type { LucideIcon } from "lucide-react-native";
import Bell from "lucide-react-native/icons/bell";
import ChartColumn from "lucide-react-native/icons/chart-column";
import House from "lucide-react-native/icons/house";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import MapIcon from "lucide-react-native/icons/map";
import Route from "lucide-react-native/icons/route";
import Settings from "lucide-react-native/icons/settings";
import Store from "lucide-react-native/icons/store";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Role } from "@/api/generated";
import { Icon } from "@/components/Icon";
import { useOpenBreachCount } from "@/features/alerts/useBreaches";
import { useProfile } from "@/features/session/useSession";
import type { en } from "@/locales/en";
import { useTranslation } from "@/locales/useTranslation";
import { FONT_FAMILY } from "@/theme/typography";
import { createStyleHook, useTheme } from "@/theme/useTheme";

const TAB_BAR_HEIGHT = 54;
const MAX_BADGE_COUNT = 99;

const TABS: { name: keyof typeof en.tabs; icon: LucideIcon; roles: Role[] }[] = [
  { name: "home", icon: House, roles: ["worker"] },
  { name: "route", icon: Route, roles: ["worker"] },
  { name: "stores", icon: Store, roles: ["worker"] },
  { name: "team", icon: MapIcon, roles: ["supervisor", "admin"] },
  { name: "alerts", icon: Bell, roles: ["supervisor", "admin"] },
  { name: "reports", icon: ChartColumn, roles: ["supervisor", "admin"] },
  { name: "manage", icon: LayoutGrid, roles: ["admin"] },
  { name: "settings", icon: Settings, roles: ["worker", "supervisor", "admin"] },
];

export function TabsLayout(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { role } = useProfile().user;
  const { bottom } = useSafeAreaInsets();
  const openBreachCount = useOpenBreachCount();
  const alertBadgeOptions = openBreachCount > 0 && {
    tabBarBadge: openBreachCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : openBreachCount,
    tabBarAccessibilityLabel: t("alerts.tabLabel", { count: openBreachCount }),
  };

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: "below-icon",
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(({ name, icon, roles }) => (
        <Tabs.Protected key={name} guard={roles.includes(role)}>
          <Tabs.Screen
            name={name}
            options={{
              title: t(`tabs.${name}`),
              tabBarAccessibilityLabel: t(`tabs.${name}`),
              tabBarIcon: ({ focused }) => (
                <Icon icon={icon} size={23} color={focused ? "accent" : "textMuted"} />
              ),
              ...(name === "alerts" && alertBadgeOptions),
            }}
          />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}

const useStyles = createStyleHook((colors) => ({
  label: { fontFamily: FONT_FAMILY.semibold, fontWeight: "normal", fontSize: 11, lineHeight: 14 },
  badge: {
    fontFamily: FONT_FAMILY.semibold,
    fontWeight: "normal",
    fontSize: 11,
    color: colors.onAccent,
  },
}));
