import { type ReactNode, useState } from "react";
import { useStore } from "zustand";

import styles from "./panel.module.css";
import { type DeviceState, deviceState } from "../device/deviceState";

type FlagName = {
  [Key in keyof DeviceState]: DeviceState[Key] extends boolean ? Key : never;
}[keyof DeviceState];

interface ChoiceProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <section aria-label={title} className={styles.section}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** A button per entry of `actions`, keyed by label. A rejection is shown beneath the buttons. */
export function ActionButtons({ actions }: { actions: Record<string, () => unknown> }): ReactNode {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(action: () => unknown): Promise<void> {
    setErrorMessage(null);
    try {
      await action();
    } catch (error) {
      // An error from the iframe is not an instance of this document's `Error`.
      setErrorMessage((error as Error).message);
    }
  }

  return (
    <>
      <div className={styles.buttons}>
        {Object.entries(actions).map(([label, action]) => (
          <button key={label} onClick={() => runAction(action)}>
            {label}
          </button>
        ))}
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </>
  );
}

export function Choice<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <div className={styles.choice}>
      {label}
      <div role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <button
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            onClick={() => onChange(option.value)}
          >
            {option.label}
          </button>
        ))}
      </div>
    </div>
  );
}

/** A switch per entry of `flags`, keyed by label. */
export function FlagSwitches({ flags }: { flags: Record<string, FlagName> }): ReactNode {
  const state = useStore(deviceState);
  return (
    <div className={styles.switches}>
      {Object.entries(flags).map(([label, name]) => (
        <label key={name}>
          <input
            type="checkbox"
            role="switch"
            checked={state[name]}
            onChange={(event) => deviceState.setState({ [name]: event.target.checked })}
          />
          {label}
        </label>
      ))}
    </div>
  );
}
