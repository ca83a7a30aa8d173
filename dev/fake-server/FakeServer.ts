import { Hono } from "hono";

import type { LiveEvent } from "@/api/generated";

import { revokeTokens } from "./authorization";
import { RequestInterceptor } from "./RequestInterceptor";
import { createApiRouter } from "./routes";
import { createState, type FakeServerData, type State } from "./state";
import { publishEvent } from "./team";

/** The API in memory. It trusts the shape of request bodies, which the generated types ensure. */
export class FakeServer extends RequestInterceptor {
  /** Answers a dropped reply with `Response.error()`. */
  readonly app = new Hono();

  constructor(readonly state: State) {
    super();
    const apiRouter = createApiRouter(state);
    this.app.all("*", ({ req }) => {
      const unreadRequest = req.raw.clone();
      return this.interceptRequest(req, async () => apiRouter.fetch(unreadRequest));
    });
  }

  expireAccessTokens(): void {
    revokeTokens(this.state, (token) => token.type === "access");
  }

  revokeSessions(): void {
    this.state.tokens.clear();
  }

  publishEvent(event: LiveEvent): void {
    publishEvent(this.state, event);
  }

  closeStreams(): void {
    this.state.streams.forEach((stream) => stream.close());
  }
}

export function createFakeServer(data: FakeServerData): FakeServer {
  return new FakeServer(createState(data));
}
