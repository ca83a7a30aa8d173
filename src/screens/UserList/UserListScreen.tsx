import type { ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { Avatar } from "@/components/Disc";
import { Row } from "@/components/Layout";
import { ListRow } from "@/components/ListRow";
import { useTranslation } from "@/locales/useTranslation";
import { CatalogueListScreen } from "@/screens/shared/Catalogue/CatalogueListScreen";

export function UserListScreen(): ReactNode {
  const { t } = useTranslation();
  const invitationBadge = (
    <Row>
      <Badge tone="warning" label={t("users.invitation.pending")} />
    </Row>
  );
  return (
    <CatalogueListScreen
      catalogue="users"
      importType="users"
      searchPlaceholder={t("users.list.searchPlaceholder")}
      addLabel={t("users.list.add")}
      emptyTitle={t("users.list.emptyTitle")}
      emptyMessage={t("users.list.emptyMessage")}
      renderRow={(user, openItem) => (
        <ListRow
          leading={<Avatar name={user.name} tone={user.active ? "accent" : "neutral"} />}
          title={user.name}
          subtitle={[t(`common.roles.${user.role}`), user.email].join("\n")}
          footer={user.active && user.invitationPending && invitationBadge}
          onPress={openItem}
        />
      )}
    />
  );
}
