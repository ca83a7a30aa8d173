import { type ReactNode, useLayoutEffect, useState } from "react";
import { createStore, type StoreApi, useStore } from "zustand";

function StoredContent({ store }: { store: StoreApi<{ content: ReactNode }> }): ReactNode {
  return useStore(store).content;
}

/**
 * Returns an element that shows `content` inside the bottom sheet's portal without lag. The portal
 * passes its children on a render late, so a controlled input in it would lose fast keystrokes.
 */
export function usePortalContent(content: ReactNode): ReactNode {
  const [store] = useState(() => createStore(() => ({ content })));
  useLayoutEffect(() => store.setState({ content }), [store, content]);
  return <StoredContent store={store} />;
}
