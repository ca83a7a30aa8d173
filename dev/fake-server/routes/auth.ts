import { randomUUID } from "node:crypto";

import type { Credentials, Session, User } from "@/api/generated";
import { HOUR_MS, MINUTE_MS } from "@/lib/dates";

import { requireToken, revokeTokens } from "../authorization";
import { createRouter } from "../context";
import { ApiError } from "../errors";
import { getCurrentTimeMs, type IssuedToken, type State } from "../state";

const TOKEN_LIFETIME_MS = { access: 15 * MINUTE_MS, refresh: 30 * 24 * HOUR_MS };

function issueTokens(state: State, user: User, sessionId: string): Session {
  function issueToken(type: IssuedToken["type"]): string {
    const value = `${type}-${randomUUID()}`;
    const expiresAtMs = getCurrentTimeMs(state) + TOKEN_LIFETIME_MS[type];
    state.tokens.set(value, { type, sessionId, userId: user.id, expiresAtMs });
    return value;
  }
  return { accessToken: issueToken("access"), refreshToken: issueToken("refresh"), user };
}

export function findActiveUser(state: State, email: string): User | undefined {
  return state.users.find((user) => user.active && user.email === email.trim().toLowerCase());
}

export const authRouter = createRouter();

authRouter.post("/login", async (context) => {
  const { state } = context.var;
  const { email, password } = await context.req.json<Credentials>();
  const user = findActiveUser(state, email);
  if (!user || state.passwordByUserId.get(user.id) !== password) {
    throw new ApiError(401, "wrong_credentials", "email and password match no active user");
  }
  return context.json(issueTokens(state, user, randomUUID()));
});

authRouter.post("/refresh", requireToken("refresh"), (context) => {
  const { state, caller, sessionId } = context.var;
  return context.json(issueTokens(state, caller, sessionId));
});

authRouter.post("/logout", requireToken("access", "refresh"), (context) => {
  revokeTokens(context.var.state, (token) => token.sessionId === context.var.sessionId);
  return context.body(null, 204);
});

authRouter.get("/me", requireToken("access"), (context) => context.json(context.var.caller));
