import type { ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { describeFileError } from "@/features/imports/fileErrors";
import { useFormatter } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";
import { ErrorBanner } from "@/screens/shared/ErrorBanner";

export function UploadErrorBanner({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  const message = describeFileError(error, t, useFormatter());
  if (message === null) return <ErrorBanner error={error} title={t("imports.uploadFailed")} />;
  return <Banner tone="danger" title={t("imports.fileRefused")} message={message} />;
}
