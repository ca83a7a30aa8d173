import type { User, UserInput } from "@/api/generated";
import { type Editor, useEditor } from "@/features/catalogue/useEditor";
import { useSession } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

import type { UserForm } from "./useUserForm";

export function useUserSave(form: UserForm, user: User | null): Editor {
  const { api, profileState } = useSession();
  const { t, language } = useTranslation();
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
      const body: UserInput = {
        ...fields,
        // Only a worker has a zone field.
        zoneId: fields.role === "worker" ? fields.zoneId : undefined,
        password: invited || password === "" ? null : password,
        language,
      };
      const { data: savedUser } = await (user
        ? api.updateUser({ path: { id: user.id }, body })
        : api.createUser({ body }));
      if (savedUser.id === profileState.getState().user.id) {
        profileState.setState({ user: savedUser });
      }
      return t(invited ? "users.invitation.sent" : "users.saved");
    },
  });
}
