export const RECORD_FLAGS = [
  "late",
  "autoClosed",
  "corrected",
  "inZone",
  "outOfZone",
  "positionMissing",
  "locationMocked",
  "clockSkewed",
  "syncedLate",
] as const;

export type RecordFlag = (typeof RECORD_FLAGS)[number];

/** A day, an attendance event or a visit. `inZone` is null when the position is unknown. */
export type FlaggedRecord = Partial<Record<Exclude<RecordFlag, "outOfZone">, boolean | null>>;

export function listRecordFlags(record: FlaggedRecord): RecordFlag[] {
  return RECORD_FLAGS.filter((flag) =>
    flag === "outOfZone" ? record.inZone === false : record[flag],
  );
}
