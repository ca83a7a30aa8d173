import type { AttendanceEventInput } from "@/api/generated";
import type { Translate } from "@/locales/translator";
import type { FieldRecord } from "@/storage/queueEntry";

import type { FieldRecordEntry } from "./uploadOrder";

/** A record's kind, with attendance divided into clock-in and clock-out. */
export type RecordType = Exclude<FieldRecord["kind"], "attendance"> | AttendanceEventInput["type"];

export function getRecordType(record: FieldRecord): RecordType {
  return record.kind === "attendance" ? record.payload.type : record.kind;
}

/** Returns null for answers, whose `subject` is their form or survey. */
export function getRecordStoreName({ record, subject }: FieldRecordEntry): string | null {
  return ["capture", "captureDeletion", "response"].includes(record.kind) ? null : subject;
}

/** Answers are named after their form or survey, and other records after what the worker did. */
export function getRecordName({ record, subject }: FieldRecordEntry, t: Translate): string {
  const typeName = t(`sync.recordTypes.${getRecordType(record)}`);
  if (subject === null) return typeName;
  if (record.kind === "captureDeletion") return `${typeName}: ${subject}`;
  return record.kind === "capture" || record.kind === "response" ? subject : typeName;
}
