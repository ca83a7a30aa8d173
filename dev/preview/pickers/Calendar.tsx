import { addMonths } from "date-fns/addMonths";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { getISODay } from "date-fns/getISODay";
import { parseISO } from "date-fns/parseISO";
import { setISODay } from "date-fns/setISODay";
import { startOfMonth } from "date-fns/startOfMonth";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";

import { Icon } from "@/components/Icon";
import { type CalendarDate, toCalendarDate } from "@/lib/dates";
import { useTranslation } from "@/locales/useTranslation";

import { listIntegers } from "../numbers";
import styles from "./pickers.module.css";

interface Props {
  value: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onChange: (value: CalendarDate) => void;
}

export function Calendar({ value, minDate, maxDate, onChange }: Props): ReactNode {
  const { languageTag } = useTranslation();
  const [month, setMonth] = useState(startOfMonth(parseISO(value)));

  function renderDay(day: Date): ReactNode {
    const date = toCalendarDate(day);
    return (
      <button
        key={date}
        aria-label={date}
        aria-pressed={date === value}
        disabled={date < (minDate ?? date) || date > (maxDate ?? date)}
        style={{ gridColumn: getISODay(day) }}
        onClick={() => onChange(date)}
      >
        {day.getDate()}
      </button>
    );
  }

  return (
    <div className={styles.calendar}>
      <header>
        <time dateTime={toCalendarDate(month)}>
          {month.toLocaleDateString(languageTag, { month: "long", year: "numeric" })}
        </time>
        <button aria-label="Previous month" onClick={() => setMonth(addMonths(month, -1))}>
          <Icon icon={ChevronLeft} color="accent" />
        </button>
        <button aria-label="Next month" onClick={() => setMonth(addMonths(month, 1))}>
          <Icon icon={ChevronRight} color="accent" />
        </button>
      </header>
      {listIntegers(1, 7).map((weekday) => (
        <small key={weekday}>
          {setISODay(month, weekday).toLocaleDateString(languageTag, { weekday: "narrow" })}
        </small>
      ))}
      {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(renderDay)}
    </div>
  );
}
