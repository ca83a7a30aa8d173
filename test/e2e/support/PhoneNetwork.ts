import type { Page, Route } from "@playwright/test";

import type { ErrorCode } from "@/api/generated";

/** A path prefix with an optional method: "/reports", "POST /visits", or "/" for every request. */
type RequestPattern = string;

/** Stalls or fails one phone's API requests. */
export class PhoneNetwork {
  private readonly stalledRoutes: Route[] = [];

  constructor(
    private readonly page: Page,
    private readonly apiBaseUrl: string,
  ) {}

  stallRequests(pattern: RequestPattern) {
    return this.interceptRequests(pattern, (route) => this.stalledRoutes.push(route));
  }

  failRequests(pattern: RequestPattern, status = 503, code: ErrorCode = "service_unavailable") {
    const json = { code, message: `Injected failure of ${pattern}`, details: {} };
    return this.interceptRequests(pattern, (route) => route.fulfill({ status, json }));
  }

  /** Ends every stall and failure, and sends the stalled requests to the server. */
  async restoreRequests() {
    await Promise.all(this.stalledRoutes.splice(0).map((route) => route.continue()));
    await this.page.unrouteAll({ behavior: "ignoreErrors" });
  }

  private async interceptRequests(pattern: RequestPattern, handleRoute: (route: Route) => unknown) {
    await this.page.route(`${this.apiBaseUrl}/**`, (route, request) => {
      const { pathname } = new URL(request.url());
      const matches =
        pathname.startsWith(pattern) || `${request.method()} ${pathname}`.startsWith(pattern);
      return matches ? handleRoute(route) : route.fallback();
    });
  }
}
