import type { ReactNode } from "react";

import type { User } from "@/api/generated";
import { ScrollContent } from "@/components/ScrollContent";
import { useDeactivationWarning } from "@/features/userEditor/useDeactivationWarning";
import { useUserForm } from "@/features/userEditor/useUserForm";
import { useUserSave } from "@/features/userEditor/useUserSave";
import { useTranslation } from "@/locales/useTranslation";
import { EditorLoader } from "@/screens/shared/Catalogue/EditorLoader";
import { EditorScreen } from "@/screens/shared/Catalogue/EditorScreen";
import { DeactivatedBanner, RemoveItemButton } from "@/screens/shared/Catalogue/ItemActions";

import { AccessSection } from "./AccessSection";
import { AssignmentSection } from "./AssignmentSection";
import { InvitationBanner } from "./InvitationBanner";
import { ProfileSection } from "./ProfileSection";
import { RoleSection } from "./RoleSection";

function UserEditor({ user }: { user: User | null }): ReactNode {
  const { t } = useTranslation();
  const form = useUserForm(user);
  const editor = useUserSave(form, user);
  const fetchWarning = useDeactivationWarning();
  return (
    <EditorScreen
      title={t(user ? "users.editTitle" : "users.newTitle")}
      editor={editor}
      saveLabel={t("users.save")}
    >
      <ScrollContent>
        {user?.active === false && <DeactivatedBanner catalogue="users" itemId={user.id} />}
        {user?.active && user.invitationPending && <InvitationBanner user={user} />}
        <ProfileSection form={form} />
        <RoleSection form={form} />
        <AssignmentSection form={form} />
        <AccessSection form={form} isNewUser={!user} />
        {user?.active && (
          <RemoveItemButton
            editor={editor}
            catalogue="users"
            itemId={user.id}
            itemName={user.name}
            warning={() => fetchWarning(user.id)}
          />
        )}
      </ScrollContent>
    </EditorScreen>
  );
}

export function UserEditorScreen(): ReactNode {
  return <EditorLoader catalogue="users" renderEditor={(user) => <UserEditor user={user} />} />;
}
