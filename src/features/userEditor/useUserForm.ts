import { useForm, type UseFormReturn } from "react-hook-form";

import type { User } from "@/api/generated";

export const ACCESS_METHODS = ["invitation", "password"] as const;

interface UserFormValues extends Pick<User, "name" | "email" | "role" | "zoneId" | "supervisorId"> {
  code: string;
  /** How a new user signs in for the first time. */
  accessMethod: (typeof ACCESS_METHODS)[number];
  /** For an existing user, an empty value keeps the current password. */
  password: string;
}

export type UserForm = UseFormReturn<UserFormValues>;

export function useUserForm(user: User | null): UserForm {
  return useForm<UserFormValues>({
    defaultValues: {
      name: user?.name ?? "",
      email: user?.email ?? "",
      code: user?.code ?? "",
      role: user?.role ?? "worker",
      zoneId: user?.zoneId ?? null,
      supervisorId: user?.supervisorId ?? null,
      accessMethod: "invitation",
      password: "",
    },
  });
}
