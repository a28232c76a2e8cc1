import { DomainError } from "../../domain/DomainError.js";
import { reviveDate, serializeDate } from "../../utils/dateJson.js";

// A draft holds the order form's state, so a change to that shape needs a new key.
const STORAGE_KEY = "orderDrafts:v1";

function getDraftKey({ userId, businessId }) {
  return `${businessId}/${userId}`;
}

function getPhotoFileName(photoId) {
  return `draft-photo-${photoId}.json`;
}

function serializeField(key, value) {
  return key === "photos" ? value.map(({ id }) => id) : serializeDate.call(this, key, value);
}

/**
 * Each user's unsaved order on one device: `{ customer, branchId, options, usePackages, values }`.
 * `storage` has AsyncStorage's interface. `files`, as in device/files.js, holds `options.photos`,
 * because Android limits one AsyncStorage value to 2 MB.
 */
export class OrderDraftStore {
  draftsByKey = {};
  storedPhotoIds = [];
  lastWrite = Promise.resolve();

  constructor({ storage, files }) {
    this.storage = storage;
    this.files = files;
  }

  /** Must settle before any other method is called. */
  async load() {
    const json = await this.storage.getItem(STORAGE_KEY);
    if (json === null) return;
    const draftsByKey = JSON.parse(json, reviveDate);
    for (const { options } of Object.values(draftsByKey)) {
      const photoIds = options.photos;
      this.storedPhotoIds.push(...photoIds);
      options.photos = await Promise.all(photoIds.map((photoId) => this.readPhoto(photoId)));
    }
    this.draftsByKey = draftsByKey;
  }

  getDraft(client) {
    return this.draftsByKey[getDraftKey(client)] ?? null;
  }

  /** A null `draft` erases it. Never rejects: after a failed write, the draft stays in memory. */
  setDraft(client, draft) {
    const key = getDraftKey(client);
    const { [key]: previousDraft, ...otherDrafts } = this.draftsByKey;
    return this.replaceDrafts(draft ? { ...otherDrafts, [key]: draft } : otherDrafts);
  }

  clearDrafts() {
    return this.replaceDrafts({});
  }

  /**
   * Erases the draft from storage, or rejects. Its order must not be submitted before this resolves,
   * because a restart would then restore an order that may be saved.
   */
  async releaseDraft(client) {
    this.setDraft(client, null);
    await this.lastWrite.catch((error) => {
      throw new DomainError("save/storage-failed", `draft was not erased: ${error.message}`);
    });
  }

  // The remaining methods are internal.

  async readPhoto(photoId) {
    return JSON.parse(await this.files.readText(getPhotoFileName(photoId)));
  }

  replaceDrafts(draftsByKey) {
    this.draftsByKey = draftsByKey;
    this.lastWrite = Promise.allSettled([this.lastWrite]).then(() => this.writeDrafts());
    return this.lastWrite.catch((error) =>
      console.warn(`Order drafts were not persisted: ${error.message}`),
    );
  }

  /** A photo's file is written once, before the stored drafts name it, and deleted afterwards. */
  async writeDrafts() {
    const { draftsByKey, storedPhotoIds, files } = this;
    const photos = Object.values(draftsByKey).flatMap(({ options }) => options.photos);
    const photoIds = photos.map(({ id }) => id);
    const newPhotos = photos.filter(({ id }) => !storedPhotoIds.includes(id));
    const removedPhotoIds = storedPhotoIds.filter((id) => !photoIds.includes(id));

    await Promise.all(
      newPhotos.map((photo) => files.writeText(getPhotoFileName(photo.id), JSON.stringify(photo))),
    );
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(draftsByKey, serializeField));
    this.storedPhotoIds = photoIds;
    await Promise.allSettled(removedPhotoIds.map((id) => files.deleteFile(getPhotoFileName(id))));
  }
}
