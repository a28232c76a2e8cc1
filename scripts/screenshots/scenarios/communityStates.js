import { CommunityBuilder } from "../../../dev/demoData/CommunityBuilder.js";
import { writeDocuments } from "../../../dev/demoData/support.js";
import { getBusinessMonth } from "../../../domain/businessDate.js";
import { setPendingMembers } from "../../../domain/community/billingRun.js";
import { selectCommunity } from "../selectCommunity.js";

const LONG_NAME = "Bougenville Premium Laundry & Dry Cleaner";

/** Seeds a community with large amounts, and switches to it. Its age keeps it from being the default. */
async function openCommunity(preview, { addRecords, ...fields }) {
  const firstPeriod = getBusinessMonth(new Date(), "WIB");
  const builder = new CommunityBuilder({
    managerBusinessId: "demo-manager",
    joinCode: null,
    duesPlan: { amountIdr: 125_000_000, dueDay: 1, firstPeriod },
    createdAt: new Date("2025-01-01"),
    ...fields,
  });
  addRecords(builder);
  await writeDocuments(builder.listDocuments());
  await selectCommunity(preview, fields.name);
}

function addBilledMember(builder) {
  builder.addMember({ id: "kenanga", businessId: "kenanga", name: LONG_NAME });
  builder.issueNextDues(builder.community.createdAt);
}

export const scenarios = [
  {
    name: "former-member",
    login: "member",
    async run(preview) {
      await openCommunity(preview, {
        id: "former",
        name: "Asosiasi Pengusaha Laundry Kiloan Jabodetabek",
        addRecords(builder) {
          addBilledMember(builder);
          builder.updateAccount("kenanga", { status: "left" });
        },
      });
      await preview.capture("former-member");
    },
  },
  {
    name: "rejected",
    login: "member",
    async run(preview) {
      await openCommunity(preview, {
        id: "rejected",
        name: "Laundry Depok",
        addRecords(builder) {
          builder.addMember({
            id: "kenanga",
            businessId: "kenanga",
            name: LONG_NAME,
            isPending: true,
          });
          builder.updateAccount("kenanga", { status: "removed" });
        },
      });
      await preview.capture("rejected");
    },
  },
  {
    name: "corrections",
    login: "member",
    async run(preview) {
      const { press, fill, waitForText, capture, openRoute } = preview;
      await openCommunity(preview, {
        id: "corrections",
        name: "Laundry Bekasi",
        managerBusinessId: "kenanga",
        addRecords: addBilledMember,
      });
      await openRoute("CommunityDuesPlan");
      await press("Jeda iuran");
      await press("Simpan jadwal");
      await waitForText("Jadwal iuran tersimpan");
      await capture("plan-paused");
      await openRoute("CommunityBilling");
      await capture("billing-paused");
      await press("0 dari 1 lunas");
      await press(LONG_NAME);
      await press("Batalkan tagihan");
      await fill("Alasan", "Salah pilih anggota");
      await press("Batalkan tagihan");
      await preview.page.getByText("Batalkan tagihan ini?").waitFor({ state: "hidden" });
      await capture("bill-voided");
      await press("Terbitkan ulang");
      await capture("bill-reissue");
      await press("Terbitkan ulang");
      await preview.page.getByText("Terbitkan ulang tagihan?").waitFor({ state: "hidden" });
      await capture("bill-reissued");
      await press("Tutup");
      await press("Kembali");
      await press("Iuran bulanan");
      await press("Hentikan iuran");
      await press("Hentikan iuran");
      await waitForText("Atur iuran bulanan");
      await capture("billing-ended");
    },
  },
  {
    name: "large-amounts",
    login: "member",
    async run(preview) {
      const { press, capture, pauseFirestore, setOnline, openRoute } = preview;
      await openCommunity(preview, {
        id: "large",
        name: "Koperasi Laundry Nusantara",
        managerBusinessId: "kenanga",
        addRecords(builder) {
          addBilledMember(builder);
          builder.addPayment("kenanga", { amountIdr: 12_500_000, createdAt: new Date() });
          builder.addMember({ id: "cemara", name: "Cemara Wash" });
          builder.runs = [setPendingMembers(builder.runs[0], ["cemara"])];
        },
      });
      await capture("interrupted-billing");
      await press("Rekap iuran");
      await capture("large-matrix");
      await press(LONG_NAME);
      await capture("large-member");
      await press("Catat pembayaran");
      await capture("large-payment");
      await pauseFirestore();
      await openRoute("CommunityCashBook");
      await capture("loading", { isLoading: true });
      await setOnline(false);
      await capture("offline-cached");
    },
  },
];
