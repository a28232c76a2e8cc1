import { getBusinessReference } from "../../../functions/src/shared/firebase.js";

const MARK_LABEL_PATTERN = /^Tandai \d+ sudah dicek$/;

/** Returns the id of a new drop, so that the demo's own stays pending for other scenarios. */
async function addPendingDrop() {
  const cashDrops = getBusinessReference("melati").collection("cashDrops");
  const { docs } = await cashDrops.orderBy("createdAt", "desc").limit(1).get();
  const { id } = await cashDrops.add({
    ...docs[0].data(),
    amountIdr: 300_000,
    status: "pending",
    receivedIdr: null,
    resolution: null,
  });
  return id;
}

export const scenarios = [
  {
    name: "review",
    login: "owner",
    async run({ openRoute, press, capture, scrollTo, waitForText }) {
      await openRoute("AuditEventList");
      await capture("unreviewed");
      await scrollTo("Modal awal kurang");
      await capture("events");
      await press("Modal awal kurang");
      await capture("event");
      await press("Tutup");
      await press("Filter");
      await capture("filter");
      await press("Selisih uang");
      await press("Tampilkan");
      await press("Semua");
      await capture("history");
      await press("Filter");
      await press("Wati Ningsih");
      await press("Tampilkan");
      await waitForText("Tidak ada yang cocok");
      await capture("no-match");
    },
  },
  {
    name: "marked",
    login: "owner",
    async run({ openRoute, press, capture, waitForText }) {
      await openRoute("AuditEventList");
      await waitForText(/^Uang$/);
      await press(MARK_LABEL_PATTERN);
      await waitForText("Urungkan");
      await capture("marked");
      await press("Urungkan");
      await waitForText(MARK_LABEL_PATTERN);
    },
  },
  {
    name: "drops",
    login: "owner",
    async run({ openRoute, press, fill, capture, waitForText }) {
      await openRoute("CashDropDetail", { dropId: await addPendingDrop() });
      await capture("drop-pending");
      await press("Jumlahnya beda");
      await fill("Jumlah diterima", "280000");
      await capture("drop-amount");
      await press("Simpan jumlah diterima");
      await waitForText("Ubah jumlah diterima");
      await capture("drop-confirmed");
      await openRoute("CashSessionHistory");
      await press("Setoran");
      await capture("drop-history");
    },
  },
];
