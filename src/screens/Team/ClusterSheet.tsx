import type { ReactNode } from "react";

import type { TeamMember } from "@/api/generated";
import { Column } from "@/components/Layout";
import { Sheet } from "@/components/Sheet";
import type { StatusContext } from "@/features/team/memberStatus";
import { useTranslation } from "@/locales/useTranslation";
import { openPersonDay } from "@/screens/shared/links";

import { MemberRow } from "./MemberRow";

interface Props {
  members: TeamMember[];
  statusContext: StatusContext;
  onClose: () => void;
}

/** Lists people who are too close together for zooming to separate their pins. */
export function ClusterSheet({ members, statusContext, onClose }: Props): ReactNode {
  const { t } = useTranslation();

  function openMember(userId: string): void {
    onClose();
    openPersonDay(userId);
  }

  return (
    <Sheet title={t("team.clusterTitle")} onClose={onClose}>
      <Column>
        {members.map((member) => (
          <MemberRow
            key={member.userId}
            member={member}
            statusContext={statusContext}
            onPress={openMember}
          />
        ))}
      </Column>
    </Sheet>
  );
}
