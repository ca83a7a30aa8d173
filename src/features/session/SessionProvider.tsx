import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useCallback, useMemo, useState, useSyncExternalStore } from "react";

import { createQueryClient } from "@/api/queryClient";
import { createFormatter } from "@/locales/formatter";
import { useTranslation } from "@/locales/useTranslation";

import type { UserSession } from "./UserSession";
import { SessionContext, useSessionState } from "./useSession";

/** Returns the newest session even after it closed, since its screens unmount a render later. */
function useLatestSession(): UserSession | null {
  const { session } = useSessionState();
  const [latestSession, setLatestSession] = useState(session);
  if (session && session !== latestSession) setLatestSession(session);
  return session ?? latestSession;
}

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const translator = useTranslation();
  const session = useLatestSession();
  const [anonymousQueryClient] = useState(createQueryClient);

  const subscribeToProfile = useCallback(
    (listener: () => void) => session?.profileState.subscribe(listener) ?? (() => {}),
    [session],
  );
  const profile = useSyncExternalStore(subscribeToProfile, () => session?.profileState.getState());

  const value = useMemo(() => {
    if (!session || !profile) return null;
    return {
      session,
      profile,
      formatter: createFormatter(translator, profile.organisation.timezone),
    };
  }, [session, profile, translator]);

  return (
    <QueryClientProvider client={session?.queryClient ?? anonymousQueryClient}>
      <SessionContext value={value}>{children}</SessionContext>
    </QueryClientProvider>
  );
}
