import { createContext } from "react";

import { createApi } from "@/api/client";
import type { Device } from "@/device/Device";
import { PreferenceManager } from "@/features/preferences/PreferenceManager";
import { useRequiredContext } from "@/lib/useRequiredContext";

import { SessionManager } from "./SessionManager";
import type { SessionDependencies } from "./UserSession";

/** The objects that last as long as the process, shared by the screens and the background task. */
export interface Services extends SessionDependencies {
  sessionManager: SessionManager;
}

export function createServices(device: Device, apiBaseUrl: string): Services {
  const dependencies: SessionDependencies = {
    device,
    apiBaseUrl,
    anonymousApi: createApi(apiBaseUrl, device.network.httpAdapter),
    preferenceManager: new PreferenceManager(device),
  };
  return { ...dependencies, sessionManager: new SessionManager(dependencies) };
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesContext");
}
