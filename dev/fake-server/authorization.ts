import type { MiddlewareHandler } from "hono";

import type { Role } from "@/api/generated";

import type { ApiEnvironment } from "./context";
import { ApiError } from "./errors";
import { getCurrentTimeMs, type IssuedToken, type State } from "./state";

export function requireToken(...types: IssuedToken["type"][]): MiddlewareHandler<ApiEnvironment> {
  return (context, next) => {
    const { state } = context.var;
    const token = state.tokens.get(
      context.req.header("Authorization")?.replace("Bearer ", "") ?? "",
    );
    const caller = state.users.find((user) => user.id === token?.userId && user.active);
    if (
      !token ||
      !caller ||
      !types.includes(token.type) ||
      token.expiresAtMs <= getCurrentTimeMs(state)
    ) {
      throw new ApiError(401, "invalid_token", `Authorization: expected a valid ${types} token`);
    }
    context.set("caller", caller);
    context.set("sessionId", token.sessionId);
    return next();
  };
}

export function requireRole(...roles: Role[]): MiddlewareHandler<ApiEnvironment> {
  return (context, next) => {
    const { role } = context.var.caller;
    if (!roles.includes(role)) throw new ApiError(403, "forbidden", `Role ${role} is not allowed`);
    return next();
  };
}

export function revokeTokens(state: State, predicate: (token: IssuedToken) => boolean): void {
  for (const [value, token] of state.tokens) {
    if (predicate(token)) state.tokens.delete(value);
  }
}
