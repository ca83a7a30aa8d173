import type { ReactNode } from "react";

import { Button } from "@/components/Button";
import { StackHeader } from "@/components/Header";
import { Screen } from "@/components/Screen";
import type { Editor } from "@/features/catalogue/useEditor";

import { ErrorBanner } from "../ErrorBanner";

interface FooterProps {
  editor: Editor;
  saveLabel: string;
}

export function EditorFooter({ editor, saveLabel }: FooterProps): ReactNode {
  return (
    <>
      <ErrorBanner error={editor.saveError} />
      <Button label={saveLabel} busy={editor.saving} onPress={editor.submitForm} />
    </>
  );
}

interface Props extends FooterProps {
  title: string;
  /** A `ScrollContent`, or a list that scrolls itself. */
  children: ReactNode;
}

export function EditorScreen({ title, children, ...footerProps }: Props): ReactNode {
  return (
    <Screen header={<StackHeader title={title} />} footer={<EditorFooter {...footerProps} />}>
      {children}
    </Screen>
  );
}
