import type { PasswordChange, PasswordResetConfirmation, User } from "@/api/generated";

import { requireToken, revokeTokens } from "../authorization";
import { createRouter } from "../context";
import { ApiError } from "../errors";
import type { State } from "../state";
import { findActiveUser } from "./auth";

/** The code of every invitation and password reset, since no mail is sent. */
export const ONE_TIME_CODE = "12345678";

function setPassword(state: State, user: User, password: string, currentSessionId?: string): void {
  state.passwordByUserId.set(user.id, password);
  user.invitationPending = false;
  revokeTokens(state, (token) => token.userId === user.id && token.sessionId !== currentSessionId);
}

export const passwordRouter = createRouter();

passwordRouter.post("/password", requireToken("access"), async (context) => {
  const { state, caller, sessionId } = context.var;
  const { currentPassword, newPassword } = await context.req.json<PasswordChange>();
  if (state.passwordByUserId.get(caller.id) !== currentPassword) {
    throw new ApiError(422, "wrong_password", "currentPassword: not the user's password");
  }
  setPassword(state, caller, newPassword, sessionId);
  return context.body(null, 204);
});

passwordRouter.post("/password-reset", (context) => context.body(null, 204));

passwordRouter.post("/password-reset/confirm", async (context) => {
  const { state } = context.var;
  const { email, code, newPassword } = await context.req.json<PasswordResetConfirmation>();
  const user = findActiveUser(state, email);
  if (!user || code !== ONE_TIME_CODE) {
    throw new ApiError(422, "invalid_code", "code: not valid for this email");
  }
  setPassword(state, user, newPassword);
  return context.body(null, 204);
});
