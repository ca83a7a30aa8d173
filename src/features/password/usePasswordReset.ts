import { useRef } from "react";

import type { PasswordResetConfirmation } from "@/api/generated";
import { hasErrorCode } from "@/api/RequestError";
import { type AsyncAction, useAsyncAction } from "@/features/queries/useAsyncAction";
import { useServices } from "@/features/session/services";

/** Sets a password with a reset or invitation code, and signs in with it. */
export function usePasswordReset(
  onInvalidCode: () => void,
): AsyncAction<PasswordResetConfirmation> {
  const { anonymousApi, sessionManager } = useServices();
  // After a lost reply or a failed sign-in, the code is spent although the password has been set.
  const wasInterrupted = useRef(false);

  async function submitCode(body: PasswordResetConfirmation): Promise<void> {
    try {
      await anonymousApi.confirmPasswordReset({ body });
    } catch (error) {
      if (!(wasInterrupted.current && hasErrorCode(error, "invalid_code"))) throw error;
    }
  }

  return useAsyncAction(async (body: PasswordResetConfirmation) => {
    try {
      await submitCode(body);
      await sessionManager.signIn({ email: body.email, password: body.newPassword });
    } catch (error) {
      if (hasErrorCode(error, "invalid_code") || hasErrorCode(error, "wrong_credentials")) {
        return onInvalidCode();
      }
      wasInterrupted.current = true;
      throw error;
    }
  });
}
