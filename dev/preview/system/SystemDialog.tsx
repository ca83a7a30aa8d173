import { type ReactNode, useEffect, useRef } from "react";

import type { Confirmation } from "@/device/system";

import styles from "./system.module.css";

interface Props extends Omit<Confirmation, "message"> {
  onAnswer: (confirmed: boolean) => void;
  children: ReactNode;
}

/** A modal dialog in the style of a phone's own. It is open for as long as it is mounted. */
export function SystemDialog({
  title,
  confirmLabel,
  cancelLabel,
  destructive,
  onAnswer,
  children,
}: Props): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null);

  useEffect(() => {
    dialogRef.current?.showModal();
    dialogRef.current?.focus();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      role="alertdialog"
      aria-label={title}
      className={styles.dialog}
      onCancel={() => onAnswer(false)}
      // A pressable ancestor must not receive the dialog's clicks.
      onClick={(event) => event.stopPropagation()}
    >
      <h2>{title}</h2>
      {children}
      <footer>
        <button onClick={() => onAnswer(false)}>{cancelLabel}</button>
        <button data-destructive={destructive} onClick={() => onAnswer(true)}>
          {confirmLabel}
        </button>
      </footer>
    </dialog>
  );
}
