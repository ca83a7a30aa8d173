import Bell from "lucide-react-native/icons/bell";
import Camera from "lucide-react-native/icons/camera";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";

import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { useDevice } from "@/device/Device";
import { useLocationPermissions } from "@/features/location/useLocationPermissions";
import { useCameraPermission } from "@/features/media/useCameraPermission";
import { usePushStatus } from "@/features/push/usePushStatus";
import { useProfile } from "@/features/session/useSession";
import { logError } from "@/lib/errorLog";
import { useTranslation } from "@/locales/useTranslation";
import { openLocationDisclosure } from "@/screens/shared/LocationPrompt";

import { PermissionRow, type Remedy } from "./PermissionRow";

interface RoleProps {
  userRole: "worker" | "admin";
}

function LocationRow({ userRole }: RoleProps): ReactNode {
  const { t } = useTranslation();
  const { location, system } = useDevice();
  const { permissions, problem, refreshPermissions } = useLocationPermissions();
  if (!permissions) return null;

  async function enableLocation(): Promise<void> {
    if (problem === "servicesDisabled") return system.openLocationSettings();
    if (problem !== "undetermined") return system.openSettings();
    // Only a worker is tracked, so only a worker must accept the disclosure first.
    if (userRole === "worker") return openLocationDisclosure();
    await location.requestForegroundPermission().then(refreshPermissions, logError);
  }

  const switchedOff = problem === "servicesDisabled" || problem === "approximate";
  const remedy: Remedy = {
    consequence: t(`settings.permissions.location.${switchedOff ? problem : userRole}`),
    action: switchedOff ? "turnOn" : "allow",
    onPress: enableLocation,
  };
  return (
    <PermissionRow
      icon={MapPin}
      title={t("settings.permissions.location.title")}
      remedy={problem && remedy}
    />
  );
}

function BackgroundLocationRow(): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useLocationPermissions();
  if (!permissions) return null;
  const remedy: Remedy = {
    consequence: t("tracking.limited.title"),
    action: "allow",
    onPress: openLocationDisclosure,
  };
  return (
    <PermissionRow
      icon={LocateFixed}
      title={t("settings.permissions.backgroundLocation")}
      remedy={permissions.background === "granted" ? null : remedy}
    />
  );
}

function CameraRow({ userRole }: RoleProps): ReactNode {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { status, requestPermission } = useCameraPermission();
  if (!status) return null;
  const remedy: Remedy = {
    consequence: t(`settings.permissions.camera.${userRole}`),
    action: "allow",
    onPress: status === "denied" ? system.openSettings : requestPermission,
  };
  return (
    <PermissionRow
      icon={Camera}
      title={t("settings.permissions.camera.title")}
      remedy={status === "granted" ? null : remedy}
    />
  );
}

function NotificationRow(): ReactNode {
  const { t } = useTranslation();
  const { status, enablePush } = usePushStatus();
  const title = t("settings.permissions.notifications.title");
  if (status === "checking") {
    return <ListRow leading={<IconTile icon={Bell} />} title={title} value={t("common.loading")} />;
  }
  const unavailable = status === "unavailable";
  const remedy: Remedy = {
    consequence: t(`settings.permissions.notifications.${unavailable ? "unavailable" : "needed"}`),
    action: unavailable ? "retry" : "allow",
    onPress: enablePush,
  };
  return <PermissionRow icon={Bell} title={title} remedy={status === "enabled" ? null : remedy} />;
}

/** Lists only the permissions that the user's role has a use for. */
export function PermissionSection(): ReactNode {
  const { t } = useTranslation();
  const { role } = useProfile().user;
  return (
    <Section title={t("settings.permissions.title")}>
      <ListGroup>
        {role !== "worker" && <NotificationRow />}
        {role !== "supervisor" && <LocationRow userRole={role} />}
        {role === "worker" && <BackgroundLocationRow />}
        {role !== "supervisor" && <CameraRow userRole={role} />}
      </ListGroup>
    </Section>
  );
}
