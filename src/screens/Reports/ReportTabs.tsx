import type { ReactNode } from "react";

import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useTranslation } from "@/locales/useTranslation";
import { LIMITED_FONT_SCALE } from "@/theme/typography";
import { createStyleHook } from "@/theme/useTheme";

const REPORT_TABS = ["attendance", "visits", "answers"] as const;

export type ReportTab = (typeof REPORT_TABS)[number];

interface Props {
  value: ReportTab;
  onChange: (tab: ReportTab) => void;
}

export function ReportTabs({ value, onChange }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Row role="tablist" gap="xl" style={styles.bar}>
      {REPORT_TABS.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === value}
          onPress={() => onChange(tab)}
          style={[styles.tab, tab === value && styles.selectedTab]}
        >
          <Text
            variant="bodyStrong"
            color={tab === value ? "accent" : "textMuted"}
            numberOfLines={1}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {t(`reports.tabs.${tab}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.border },
  tab: { flexShrink: 1, marginBottom: -1, borderBottomWidth: 2, borderColor: "transparent" },
  selectedTab: { borderColor: colors.accent },
}));
