import { OrderDraftStore } from "../../../data/orders/OrderDraftStore.js";
import { createDeviceStorage } from "../../support/pendingSaves.js";

const SARI = { businessId: "melati", userId: "sari" };
const WATI = { businessId: "melati", userId: "wati" };
const PHOTO = { id: "stain", base64: "full-image", thumbnailBase64: "small-image" };
const DRAFT = {
  customer: { id: "rina", name: "Rina" },
  branchId: "tebet",
  options: { dueAt: new Date("2026-03-14T02:00:00Z"), photos: [PHOTO] },
  values: { pieceCount: "12" },
};

let device;
let store;

async function launchStore() {
  const newStore = new OrderDraftStore(device);
  await newStore.load();
  return newStore;
}

beforeEach(async () => {
  device = createDeviceStorage();
  store = await launchStore();
});

afterEach(() => jest.restoreAllMocks());

test("restores a draft with its dates and photos, for its author only", async () => {
  await store.setDraft(SARI, DRAFT);

  const restartedStore = await launchStore();

  expect(restartedStore.getDraft(SARI)).toEqual(DRAFT);
  expect(restartedStore.getDraft(WATI)).toBeNull();
});

test("writes a photo to a file once, and never to the storage", async () => {
  const writeText = jest.spyOn(device.files, "writeText");
  await store.setDraft(SARI, DRAFT);

  await store.setDraft(SARI, { ...DRAFT, values: { pieceCount: "13" } });

  expect(writeText).toHaveBeenCalledTimes(1);
  expect(await device.storage.getItem("orderDrafts:v1")).not.toContain("image");
});

test("clearing erases restored drafts and their photos", async () => {
  await store.setDraft(SARI, DRAFT);

  await (await launchStore()).clearDrafts();

  expect((await launchStore()).getDraft(SARI)).toBeNull();
  expect(device.files.listFileNames()).toEqual([]);
});

test("a release supersedes an unfinished write, and keeps a colleague's draft", async () => {
  const otherDraft = { ...DRAFT, options: { photos: [] } };
  store.setDraft(WATI, otherDraft);
  store.setDraft(SARI, DRAFT);

  await store.releaseDraft(SARI);

  const restartedStore = await launchStore();
  expect(restartedStore.getDraft(SARI)).toBeNull();
  expect(restartedStore.getDraft(WATI)).toEqual(otherDraft);
});

test("a release rejects when the stored draft cannot be erased", async () => {
  await store.setDraft(SARI, DRAFT);
  jest.spyOn(console, "warn").mockImplementation(() => {});
  jest.spyOn(device.storage, "setItem").mockRejectedValue(new Error("disk is full"));

  await expect(store.releaseDraft(SARI)).rejects.toMatchObject({ code: "save/storage-failed" });
});
