import type { ReactNode } from "react";

import type { ClockTime } from "@/lib/dates";

import { listIntegers } from "../numbers";
import styles from "./pickers.module.css";

interface Props {
  value: ClockTime;
  onChange: (value: ClockTime) => void;
}

interface ColumnProps {
  label: string;
  maxValue: number;
  value: string;
  onChange: (value: string) => void;
}

function scrollToCenter(option: HTMLElement | null): void {
  // The dialog has no layout until its effect has opened it.
  requestAnimationFrame(() => option?.scrollIntoView({ block: "center" }));
}

function NumberColumn({ label, maxValue, value, onChange }: ColumnProps): ReactNode {
  const options = listIntegers(0, maxValue).map((option) => String(option).padStart(2, "0"));
  return (
    <div role="listbox" aria-label={label}>
      {options.map((option) => (
        <button
          key={option}
          ref={option === value ? scrollToCenter : undefined}
          role="option"
          aria-selected={option === value}
          onClick={() => onChange(option)}
        >
          {option}
        </button>
      ))}
    </div>
  );
}

export function TimeColumns({ value, onChange }: Props): ReactNode {
  const [hour = "00", minute = "00"] = value.split(":");
  return (
    <div className={styles.timeColumns}>
      <NumberColumn
        label="Hour"
        maxValue={23}
        value={hour}
        onChange={(newHour) => onChange(`${newHour}:${minute}`)}
      />
      :
      <NumberColumn
        label="Minute"
        maxValue={59}
        value={minute}
        onChange={(newMinute) => onChange(`${hour}:${newMinute}`)}
      />
    </div>
  );
}
