import type { ReactElement } from "react";

import { NoticeHost } from "@/components/Notice";

import { WORKER } from "./factories";
import { type RenderOptions, renderRoutes } from "./renderRoutes";

/** Renders `element` as the only screen, inside the app's providers. It loads no route of `app/`. */
export function renderComponent(element: ReactElement, options: Omit<RenderOptions, "path"> = {}) {
  function OnlyScreen() {
    return (
      <>
        {element}
        <NoticeHost />
      </>
    );
  }
  return renderRoutes({ index: OnlyScreen }, { user: WORKER, ...options });
}
