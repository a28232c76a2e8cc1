import { DomainError } from "../../domain/DomainError.js";
import { findSaveInScopes } from "../../domain/saves/pendingSave.js";
import { createDocumentId } from "../references.js";
import { discardSave, readSave } from "./commands.js";
import { PendingSaveStorage } from "./PendingSaveStorage.js";
import { deletePhotoFiles, readPhotoFiles, writePhotoFiles } from "./photoFiles.js";
import {
  FOLLOW_UP_COMMANDS,
  getOperationName,
  RECOVERABLE_COMMANDS,
} from "./recoverableCommands.js";

/**
 * One device's saves that have no definite answer yet. A pending save is
 * `{ saveId, operation, input, scopes, summary, followUps, status, result }`, with the `status`
 *
 * - "sending": its first request is in flight;
 * - "unconfirmed": a request ended without an answer;
 * - "unsent": the server has no record of it, although a delayed request can still commit;
 * - "stored": it committed with `result`, which the user has not acknowledged.
 *
 * `storage` has AsyncStorage's interface, and `files` that of device/files.js.
 */
export class PendingSaveStore {
  constructor({ storage, files }) {
    this.storage = new PendingSaveStorage(storage);
    this.files = files;
  }

  subscribe = (listener) => this.storage.subscribe(listener);

  load(client) {
    return this.storage.load(client);
  }

  getPendingSaves(client) {
    return this.storage.getState(client).saves;
  }

  getPendingSave(client, saveId) {
    return this.getPendingSaves(client).find((save) => save.saveId === saveId);
  }

  /** Returns the follow-ups of stored saves that are "sending" or "unsent". */
  getFollowUps(client) {
    return this.storage.getState(client).followUps;
  }

  /**
   * Persists a save, runs `command(client, { ...input, saveId })`, and returns its result. The save
   * stays pending only when the error has `mayHaveCommitted`, and until it is resolved no other
   * save in one of its `scopes` is accepted. `followUps` are `{ command, input }`.
   */
  async submit(client, command, input, options = {}) {
    const operation = getOperationName(RECOVERABLE_COMMANDS, command);
    const { saveId = createDocumentId(client), scopes = [operation], summary } = options;
    const followUps = (options.followUps ?? []).map((followUp) => ({
      operation: getOperationName(FOLLOW_UP_COMMANDS, followUp.command),
      input: followUp.input,
    }));
    const fields = { saveId, operation, input: { ...input, saveId }, scopes, summary, followUps };
    const save = await this.addSave(client, fields);

    let result;
    try {
      result = await this.sendSave(client, save);
    } catch (error) {
      if (!error.mayHaveCommitted) await this.removeSave(client, save);
      throw error;
    }
    await this.completeSave(client, saveId, result, { isAcknowledged: true });
    return result;
  }

  /** Asks the server whether the save is stored. It never sends the save. */
  async check(client, saveId) {
    const save = this.getPendingSave(client, saveId);
    await this.applyOutcome(client, save, await readSave(client, save));
  }

  /** Checks every unresolved save and sends every unsent follow-up. A failure changes nothing. */
  async checkAll(client) {
    await this.load(client);
    const saves = this.getPendingSaves(client).filter(({ status }) =>
      ["unconfirmed", "unsent"].includes(status),
    );
    await Promise.allSettled([
      ...saves.map(({ saveId }) => this.check(client, saveId)),
      this.sendFollowUps(client),
    ]);
  }

  /** Sends the save again. A rejection keeps it pending, because a delayed request can still commit. */
  async resend(client, saveId) {
    const result = await this.sendSave(client, this.getPendingSave(client, saveId));
    await this.completeSave(client, saveId, result, { isAcknowledged: false });
    return result;
  }

  /** Returns `{ status }`: "discarded", or "stored" when the save committed first. */
  async discard(client, saveId) {
    const save = this.getPendingSave(client, saveId);
    try {
      const outcome = await discardSave(client, save);
      await this.applyOutcome(client, save, outcome);
      return { status: outcome.status };
    } catch (error) {
      if (error.mayHaveCommitted) await this.setStatus(client, saveId, "unconfirmed");
      throw error;
    }
  }

  /** Removes a stored save, whose result the user has seen. */
  acknowledge(client, saveId) {
    return this.updateState(client, ({ saves }) => ({
      saves: saves.filter((save) => save.saveId !== saveId || save.status !== "stored"),
    }));
  }

  /** Sends the unsent follow-ups in turn, because they can update the same record. Never rejects. */
  async sendFollowUps(client) {
    const followUps = this.getFollowUps(client).filter(({ status }) => status === "unsent");
    followUps.forEach(({ id }) => this.updateFollowUp(client, id, { status: "sending" }));
    for (const followUp of followUps) {
      try {
        const input = await readPhotoFiles(this.files, followUp.input);
        await FOLLOW_UP_COMMANDS[followUp.operation](client, input);
        await this.removeFollowUp(client, followUp);
      } catch ({ code, details }) {
        await this.updateFollowUp(client, followUp.id, {
          status: "unsent",
          error: { code, details },
        });
      }
    }
  }

  async removeFollowUp(client, followUp) {
    await this.updateState(client, ({ followUps }) => ({
      followUps: followUps.filter(({ id }) => id !== followUp.id),
    }));
    await deletePhotoFiles(this.files, followUp);
  }

  // The remaining methods are internal.

  async addSave(client, fields) {
    await this.load(client);
    let save;
    try {
      save = await writePhotoFiles(this.files, { ...fields, status: "sending" });
      const earlierSave = findSaveInScopes(this.getPendingSaves(client), save.scopes);
      if (earlierSave) {
        throw new DomainError("save/unresolved", `save ${earlierSave.saveId} is still pending`);
      }
      await this.storage.updateState(client, ({ saves }) => ({ saves: [...saves, save] }));
      return save;
    } catch (error) {
      if (error instanceof DomainError) throw error;
      if (save) await this.removeSave(client, save);
      throw new DomainError("save/storage-failed", `save was not persisted: ${error.message}`);
    }
  }

  async sendSave(client, { saveId, operation, input }) {
    try {
      return await RECOVERABLE_COMMANDS[operation](client, await readPhotoFiles(this.files, input));
    } catch (error) {
      if (error.mayHaveCommitted) await this.setStatus(client, saveId, "unconfirmed");
      throw error;
    }
  }

  applyOutcome(client, save, outcome) {
    if (!outcome) return this.setStatus(client, save.saveId, "unsent");
    if (outcome.status === "discarded") return this.removeSave(client, save);
    return this.completeSave(client, save.saveId, outcome.result, { isAcknowledged: false });
  }

  /** Records `result` and queues the follow-ups in one write, so that a restart loses neither. */
  async completeSave(client, saveId, result, { isAcknowledged }) {
    const save = this.getPendingSave(client, saveId);
    // A check and a repeated request can both report the result.
    if (!save || save.status === "stored") return;

    const storedSaves = isAcknowledged ? [] : [{ ...save, status: "stored", result }];
    const newFollowUps = save.followUps.map((followUp, index) => ({
      ...followUp,
      id: `${saveId}-${index}`,
      saveId,
      code: result?.code,
      status: "unsent",
    }));
    await this.updateState(client, ({ saves, followUps }) => ({
      saves: saves.flatMap((otherSave) => (otherSave === save ? storedSaves : otherSave)),
      followUps: [...followUps, ...newFollowUps],
    }));
    if (newFollowUps.length > 0) this.sendFollowUps(client);
    await deletePhotoFiles(this.files, save.input);
  }

  async removeSave(client, save) {
    await this.updateState(client, ({ saves }) => ({
      saves: saves.filter(({ saveId }) => saveId !== save.saveId),
    }));
    await deletePhotoFiles(this.files, save);
  }

  /** "stored" is final: an older check can resolve after the request that stored the save. */
  setStatus(client, saveId, status) {
    return this.updateState(client, ({ saves }) => ({
      saves: saves.map((save) =>
        save.saveId === saveId && save.status !== "stored" ? { ...save, status } : save,
      ),
    }));
  }

  updateFollowUp(client, followUpId, changes) {
    return this.updateState(client, ({ followUps }) => ({
      followUps: followUps.map((followUp) =>
        followUp.id === followUpId ? { ...followUp, ...changes } : followUp,
      ),
    }));
  }

  /** A failed write leaves an older state, which the next launch checks, so it fails no save. */
  updateState(client, getChanges) {
    return this.storage
      .updateState(client, getChanges)
      .catch((error) => console.warn(`Pending saves were not persisted: ${error.message}`));
  }
}
