import { QueryClient } from "@tanstack/react-query";

import { HOUR_MS } from "@/lib/dates";

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The phone's connectivity report is unreliable, so a request is always attempted. A failure
      // is shown at once, with Retry, above any cached data.
      queries: { networkMode: "always", refetchOnReconnect: true, retry: false, gcTime: HOUR_MS },
      mutations: { networkMode: "always" },
    },
  });
}
