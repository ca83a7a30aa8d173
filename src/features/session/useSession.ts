import { createContext } from "react";
import { useStore } from "zustand";

import type { Api } from "@/api/generated";
import { useCurrentTime } from "@/device/useCurrentTime";
import { type CalendarDate, getLocalDate } from "@/lib/dates";
import { useRequiredContext } from "@/lib/useRequiredContext";
import type { Formatter } from "@/locales/formatter";

import type { Profile } from "./profile";
import { useServices } from "./services";
import type { SessionState } from "./SessionManager";
import type { UserSession } from "./UserSession";

interface SessionContextValue {
  session: UserSession;
  profile: Profile;
  formatter: Formatter;
}

export const SessionContext = createContext<SessionContextValue | null>(null);

function useSessionContext(): SessionContextValue {
  return useRequiredContext(SessionContext, "SessionContext");
}

/** The only hook of this module that also works while signed out. */
export function useSessionState(): SessionState {
  return useStore(useServices().sessionManager.state);
}

export function useSession(): UserSession {
  return useSessionContext().session;
}

export function useApi(): Api {
  return useSession().api;
}

export function useProfile(): Profile {
  return useSessionContext().profile;
}

/** Formats in the user's language and the organisation's time zone. */
export function useFormatter(): Formatter {
  return useSessionContext().formatter;
}

/** Returns the organisation's current date, which changes at its midnight. */
export function useToday(): CalendarDate {
  return getLocalDate(useCurrentTime(), useProfile().organisation.timezone);
}
