import { createStore, type StoreApi } from "zustand";

import type { Unsubscribe } from "@/device/types";
import { AnswerEditor } from "@/features/answers/AnswerEditor";
import { collectPhotoUrls } from "@/features/answers/answerRules";
import { toAnswers } from "@/features/answers/draftValues";
import type { UserSession } from "@/features/session/UserSession";
import { readWorkerRecords } from "@/features/workerData/workerRecords";
import { toEpochMs, toTimestamp } from "@/lib/dates";
import type { Draft, DraftValues } from "@/storage/DraftStorage";
import type { FieldRecord } from "@/storage/queueEntry";

import { listOpenVisits } from "./visitRecords";
import { listVisitTasks, type VisitTask } from "./visitTasks";

const AUTOSAVE_DELAY_MS = 300;

type DraftStatus = "unchanged" | "saving" | "saved" | "failed";

/** Edits one task: stores its draft while the user types, and turns the draft into a record. */
export class DraftManager {
  readonly editor: AnswerEditor;
  readonly state: StoreApi<{ status: DraftStatus }>;
  private lastSavedAt: string | null;
  private submittedValues: DraftValues | null = null;
  private autosaveTimer: ReturnType<typeof setTimeout> | undefined;
  /** The screen's buttons can still be pressed while it slides away. */
  private finished = false;

  constructor(
    private readonly session: UserSession,
    readonly task: VisitTask,
  ) {
    this.editor = new AnswerEditor(
      session.device.system.getThousandsSeparator(),
      task.draft.values,
    );
    this.lastSavedAt = task.draft.lastSavedAt;
    this.state = createStore(() => ({ status: task.hasUnsavedChanges ? "saved" : "unchanged" }));
  }

  /** Stopping, like moving to the background, stores the latest changes at once. */
  startAutosave(): Unsubscribe {
    const subscriptions = [
      this.editor.state.subscribe((state, previousState) => {
        if (state.values !== previousState.values) this.scheduleAutosave();
      }),
      this.session.device.system.subscribeToForeground(() => this.flushChanges()),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      void this.flushChanges();
    };
  }

  /** Returns false, having saved nothing, if an answer is invalid or they were submitted before. */
  async submitAnswers(): Promise<boolean> {
    if (this.finished || !this.editor.validateFields(this.task.draft.fields)) return false;
    const createdAt = this.reserveSaveTime();
    this.submittedValues = this.editor.values;
    const draft = this.buildDraft();
    // The draft stays, so that a later edit has the fields of the version that was answered.
    await this.session.storage.drafts.saveDraft(draft);
    await this.session.sync.saveRecord(this.buildRecord(draft, createdAt), {
      subject: this.task.title,
      photoUrls: draft.photoUrls,
    });
    this.finished = true;
    return true;
  }

  async deleteCapture(): Promise<void> {
    const { submission, draft, title } = this.task;
    if (this.finished || !submission) return;
    await this.session.sync.saveRecord(
      { kind: "captureDeletion", visitId: draft.visitId, captureId: submission.id },
      { subject: title },
    );
    this.finished = true;
    // Emptied rather than deleted, because the next save needs its `lastSavedAt`.
    this.editor.clearValues();
    await this.flushChanges();
  }

  /** The save with the latest `createdAt` wins, so it must advance even if the clock was set back. */
  private reserveSaveTime(): string {
    const earlierTimes = [this.lastSavedAt, this.task.submission?.createdAt];
    const minTimesMs = earlierTimes.map((time) => toEpochMs(time ?? 0) + 1);
    this.lastSavedAt = toTimestamp(Math.max(Date.now(), ...minTimesMs));
    return this.lastSavedAt;
  }

  private scheduleAutosave(): void {
    clearTimeout(this.autosaveTimer);
    this.autosaveTimer = setTimeout(() => this.flushChanges(), AUTOSAVE_DELAY_MS);
    this.state.setState({ status: "saving" });
  }

  /** Never rejects: a failure is reported through `state`. */
  private async flushChanges(): Promise<void> {
    const { status } = this.state.getState();
    if (status === "unchanged" || status === "saved") return;
    clearTimeout(this.autosaveTimer);
    const draft = this.buildDraft();
    try {
      await this.session.storage.drafts.saveDraft(draft);
      if (draft.values === this.editor.values) this.state.setState({ status: "saved" });
    } catch {
      this.state.setState({ status: "failed" });
    }
  }

  private buildDraft(): Draft {
    const { draft } = this.task;
    const { values } = this.editor;
    const photoUrls = collectPhotoUrls(draft.fields, toAnswers(draft.fields, values));
    const submitted = values === this.submittedValues;
    return { ...draft, values, photoUrls, lastSavedAt: this.lastSavedAt, submitted };
  }

  private buildRecord(draft: Draft, createdAt: string): FieldRecord {
    const { visitId, definitionId, version } = draft;
    const answers = toAnswers(draft.fields, draft.values);
    const save = { id: this.session.device.system.createUuid(), visitId, createdAt };
    if (this.task.kind === "form") {
      const payload = { ...save, formId: definitionId, formVersion: version, values: answers };
      return { kind: "capture", payload };
    }
    const payload = { ...save, surveyId: definitionId, surveyVersion: version, answers };
    return { kind: "response", payload };
  }
}

/** Returns null unless `visitId` is in progress and offers the form or survey `definitionId`. */
export function openDraft(
  session: UserSession,
  visitId: string,
  definitionId: string,
): DraftManager | null {
  const visit = listOpenVisits(session).find(({ id }) => id === visitId);
  if (!visit) return null;
  const { forms, surveys } = session.storage.cache.state.getState();
  const task = listVisitTasks(visit, {
    ...readWorkerRecords(session),
    forms: forms?.items ?? [],
    surveys: surveys?.items ?? [],
    drafts: session.storage.drafts.drafts,
  }).find(({ id }) => id === definitionId);
  return task ? new DraftManager(session, task) : null;
}
