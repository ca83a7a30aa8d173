import type { User } from "@/api/generated";
import { type Editor, useEditor } from "@/features/catalogue/useEditor";
import { useItemSave } from "@/features/catalogue/useItemSave";
import { useSession } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

import type { UserForm } from "./useUserForm";

export function useUserSave(form: UserForm, user: User | null): Editor {
  const { profileState } = useSession();
  const { t, language } = useTranslation();
  const saveItem = useItemSave("users", user);
  return useEditor({
    form,
    fieldsByErrorCode: {
      duplicate_email: "email",
      duplicate_code: "code",
      last_admin: "role",
      invalid_supervisor: "supervisorId",
    },
    async saveValues({ accessMethod, password, ...fields }) {
      const invited = !user && accessMethod === "invitation";
      const savedUser = await saveItem({
        ...fields,
        code: fields.code || null,
        // Only a worker has a zone field.
        zoneId: fields.role === "worker" ? fields.zoneId : undefined,
        password: invited || password === "" ? null : password,
        language,
      });
      if (savedUser.id === profileState.getState().user.id) {
        profileState.setState({ user: savedUser });
      }
      return t(invited && savedUser.invitationPending ? "users.invitation.sent" : "users.saved");
    },
  });
}
