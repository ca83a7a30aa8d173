import type { ReactNode } from "react";

import logins from "@dev/demo-data/logins.json";

import type { PreviewControls } from "../controls";
import { ActionButtons, PanelSection } from "./PanelControls";

export function AccountSection({ controls }: { controls: PreviewControls }): ReactNode {
  const actions = logins.map(({ role, email, password }) => [
    `As ${role}`,
    () => controls.signIn({ email, password }),
  ]);
  return (
    <PanelSection title="Demo logins">
      <ActionButtons actions={Object.fromEntries(actions)} />
      <p>
        {logins.map((login) => login.email).join(", ")}. Password: {logins[0]?.password}
      </p>
    </PanelSection>
  );
}
