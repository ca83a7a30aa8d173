import { use } from "react";

import { SessionContext, useSessionState } from "@/features/session/useSession";

import type { Audience } from "./screenAccess";

export function useAudience(): Audience {
  const { session } = useSessionState();
  const role = use(SessionContext)?.profile.user.role;
  return session && role ? role : "anonymous";
}
