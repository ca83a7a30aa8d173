import { type ErrorBoundaryProps, SplashScreen } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useEffect } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { useTranslation } from "@/locales/useTranslation";

/** The error boundary. Sync and tracking live outside React, so they continue behind it. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();

  useEffect(() => {
    void SplashScreen.hideAsync();
  }, []);

  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={t("common.crash.title")}
          message={t("common.crash.message")}
          action={{ label: t("common.crash.action"), onPress: retry }}
        />
      </ScrollContent>
    </Screen>
  );
}
