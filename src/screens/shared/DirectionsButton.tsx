import Navigation from "lucide-react-native/icons/navigation";
import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { useNotice } from "@/components/Notice";
import { useDevice } from "@/device/Device";
import type { Position } from "@/lib/geometry";
import { useTranslation } from "@/locales/useTranslation";

interface Props {
  destination: Position;
  label?: string;
}

/** Opens the phone's maps app. */
export function DirectionsButton({ destination: { lat, lng }, label }: Props): ReactNode {
  const { t } = useTranslation();
  const { system } = useDevice();
  const showNotice = useNotice();
  return (
    <Button
      fill
      compact
      variant="secondary"
      icon={Navigation}
      label={label ?? t("route.directions")}
      onPress={() =>
        system
          .openDirections({ lat, lng })
          .catch(() => showNotice("error", t("route.directionsFailed")))
      }
    />
  );
}
