import { Mutex } from "async-mutex";
import { createStore } from "zustand";

import type { FormField } from "@/api/generated";
import type { KeyValueStorage } from "@/device/storage";

import { buildUserPath, readJsonValues, writeJsonValue } from "./jsonValues";

/** An answer as it is being entered. A number is still the text that was typed. */
export type DraftValue = string | boolean | string[] | null;

/** One value per input: each field is an input, and so is each product of a product list. */
export type DraftValues = Record<string, DraftValue>;

export interface Draft {
  visitId: string;
  /** The id of the form or survey. */
  definitionId: string;
  /** The version being answered and its fields, which a later download must not replace. */
  version: number;
  fields: FormField[];
  values: DraftValues;
  photoUrls: string[];
  /** The `createdAt` of the latest save, also of a deleted one, which no download reports. */
  lastSavedAt: string | null;
  /** True while `values` are those of the save at `lastSavedAt`. */
  submitted: boolean;
}

/** One user's working copies, one key per visit and form or survey, kept until the visit ends. */
export class DraftStorage {
  readonly state = createStore<{ drafts: Draft[] }>(() => ({ drafts: [] }));
  private readonly writeMutex = new Mutex();
  private readonly keyPrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.keyPrefix = buildUserPath(userId, "drafts/");
  }

  get drafts(): Draft[] {
    return this.state.getState().drafts;
  }

  async loadDrafts(): Promise<void> {
    this.state.setState({ drafts: await readJsonValues<Draft>(this.storage, this.keyPrefix) });
  }

  saveDraft(draft: Draft): Promise<void> {
    const storageKey = this.buildStorageKey(draft);
    return this.writeMutex.runExclusive(async () => {
      await writeJsonValue(this.storage, storageKey, draft);
      const otherDrafts = this.drafts.filter((other) => this.buildStorageKey(other) !== storageKey);
      this.state.setState({ drafts: [...otherDrafts, draft] });
    });
  }

  deleteDraftsExcept(keptVisitIds: string[]): Promise<void> {
    const isKept = (draft: Draft): boolean => keptVisitIds.includes(draft.visitId);
    return this.writeMutex.runExclusive(async () => {
      const deletedDrafts = this.drafts.filter((draft) => !isKept(draft));
      if (deletedDrafts.length === 0) return;
      await this.storage.removeItems(deletedDrafts.map((draft) => this.buildStorageKey(draft)));
      this.state.setState({ drafts: this.drafts.filter(isKept) });
    });
  }

  private buildStorageKey({ visitId, definitionId }: Draft): string {
    return `${this.keyPrefix}${visitId}/${definitionId}`;
  }
}
