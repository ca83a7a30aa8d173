import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { useCurrentTime } from "@/device/useCurrentTime";
import { MIN_CODE_REQUEST_INTERVAL_MS } from "@/features/password/useCodeRequest";
import { SECOND_MS } from "@/lib/dates";
import { useTranslation } from "@/locales/useTranslation";

interface Props {
  requestedAtMs: number | null;
  busy: boolean;
  onPress: () => unknown;
}

/** Counts down until the server would send another code. */
export function ResendCodeButton({ requestedAtMs, busy, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const nowMs = useCurrentTime(SECOND_MS);
  const elapsedMs = requestedAtMs === null ? Infinity : Math.abs(nowMs - requestedAtMs);
  const seconds = Math.ceil((MIN_CODE_REQUEST_INTERVAL_MS - elapsedMs) / SECOND_MS);

  if (seconds > 0) {
    return (
      <Text tabular color="textMuted" align="center">
        {t("password.set.resendCountdown", { seconds })}
      </Text>
    );
  }
  return <Button variant="link" label={t("password.set.resend")} busy={busy} onPress={onPress} />;
}
