import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { type ReactNode, useState } from "react";

import { Avatar } from "@/components/Disc";
import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { PropertyList } from "@/components/PropertyList";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useProfile } from "@/features/session/useSession";
import { useAssignedZone } from "@/features/workerData/useWorkerData";
import { useTranslation } from "@/locales/useTranslation";

function ProfileSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { user, organisation } = useProfile();
  const zone = useAssignedZone();
  const workdayStart = user.role === "worker" ? organisation.workdayStart : null;
  return (
    <Sheet title={user.name} onClose={onClose}>
      <PropertyList
        properties={[
          { label: t("signIn.email"), value: user.email },
          { label: t("settings.profile.organisation"), value: organisation.name },
          { label: t("settings.profile.role"), value: t(`common.roles.${user.role}`) },
          { label: t("settings.profile.code"), value: user.code },
          { label: t("settings.profile.zone"), value: zone?.name },
          { label: t("settings.profile.workdayStart"), value: workdayStart },
        ]}
      />
      <Text variant="caption" color="textMuted" align="center">
        {user.role === "admin"
          ? t("settings.profile.adminNote", { tab: t("tabs.manage") })
          : t("settings.profile.note")}
      </Text>
    </Sheet>
  );
}

export function ProfileSection(): ReactNode {
  const { t } = useTranslation();
  const { user, organisation } = useProfile();
  const zone = useAssignedZone();
  const [sheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          leading={<Avatar name={user.name} />}
          title={user.name}
          subtitle={`${t(`common.roles.${user.role}`)} · ${zone?.name ?? organisation.name}`}
          onPress={() => setSheetOpen(true)}
        />
        {user.role === "worker" && (
          <ListRow
            leading={<IconTile icon={CalendarClock} />}
            title={t("settings.myHours")}
            onPress={() => router.navigate("/my-hours")}
          />
        )}
      </ListGroup>
      {sheetOpen && <ProfileSheet onClose={() => setSheetOpen(false)} />}
    </>
  );
}
