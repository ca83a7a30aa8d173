import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { IconTile } from "@/components/IconTile";
import { Column, Row } from "@/components/Layout";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { usePushPrompt } from "@/features/push/usePushPrompt";
import { usePushStatus } from "@/features/push/usePushStatus";
import { useTranslation } from "@/locales/useTranslation";

/** Explains notifications before the system asks for them, since iOS asks only once. */
export function PushPrompt(): ReactNode {
  const { t } = useTranslation();
  const { enablePush } = usePushStatus();
  const { due, dismissPrompt } = usePushPrompt();
  if (!due) return null;

  return (
    <Sheet title={t("alerts.push.undetermined.title")} onClose={dismissPrompt}>
      <Row gap="md">
        <IconTile icon={BellRing} tone="accent" size={48} />
        <Column fill>
          <Text color="textSecondary">{t("alerts.push.undetermined.message")}</Text>
        </Column>
      </Row>
      <Button
        label={t("alerts.push.undetermined.action")}
        onPress={() => {
          dismissPrompt();
          void enablePush();
        }}
      />
      <Button compact variant="link" label={t("alerts.push.notNow")} onPress={dismissPrompt} />
    </Sheet>
  );
}
