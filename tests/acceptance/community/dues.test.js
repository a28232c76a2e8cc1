import { fireEvent, waitFor } from "@testing-library/react-native";
import {
  acceptPaymentProof,
  issueDues,
  rejectPaymentProof,
  voidDuesPayment,
} from "../../../data/community/commands.js";
import {
  expectNoText,
  expectText,
  fill,
  findLabel,
  findText,
  press,
  pressTab,
  renderApp,
} from "../../support/app.js";
import { createNamedBusiness, createTestCommunity } from "../../support/community.js";
import { expectTabBadge, openCommunityTab } from "../../support/communityScreens.js";
import { seedDocuments } from "../../support/database.js";
import { waitForSubscription } from "../../support/offlineCache.js";
import { renderScreen } from "../../support/renderScreen.js";
import { waitForCall } from "../../support/waitForCall.js";

async function createCommunityWithDues() {
  await press("Buat komunitas");
  await fill("Nama komunitas", "Paguyuban Laundry Jaksel");
  await fill("Nama bank", "BCA");
  await fill("Nomor rekening", "123 456 7890");
  await fill("Nama pemilik rekening", "Dewi");
  await press("Simpan komunitas");
  await press("Atur iuran bulanan");
  await fill("Iuran per bulan", "50000");
  await press("Simpan iuran");
}

async function readJoinCode() {
  await press("Undang anggota");
  return (await findText(/^[A-Z2-9]{4}-[A-Z2-9]{4}$/)).props.children;
}

function createCommunityWithProof() {
  return createTestCommunity({
    addRecords(builder) {
      builder.issueNextDues(new Date());
      builder.addProof("kenanga", { id: "proof", amountIdr: 50000, createdAt: new Date() });
    },
  });
}

test("a manager and a member go from creating a community to a receipt", async () => {
  const [manager, member] = await Promise.all(
    ["Melati Laundry", "Kenanga Laundry"].map(createNamedBusiness),
  );

  await renderApp(manager.owner);
  await pressTab("Komunitas");
  await createCommunityWithDues();
  const joinCode = await readJoinCode();

  const joiningApp = await openCommunityTab(member.owner);
  await press("Gabung dengan kode");
  await joiningApp.scanCode(joinCode);
  await expectText("Rp50.000");
  await press("Gabung sekarang");
  await expectText(/^No\. 002 · sejak/);

  await openCommunityTab(manager.owner);
  await press("Terbitkan iuran sekarang");
  await expectText("Rp100.000");
  await press("Terbitkan tagihan");
  await expectText("0 dari 2 lunas");

  const payingApp = await openCommunityTab(member.owner);
  await press("Bayar dan kirim bukti");
  await press("Salin nomor rekening");
  await press("Tambah foto");
  await press("Pilih dari galeri");
  await expectNoText("Tambah foto");
  await press("Kirim bukti");
  await expectText("Bukti Rp50.000 sedang dicek");
  expect(await waitForCall(payingApp.device.clipboard.copyText)).toBe("1234567890");

  await openCommunityTab(manager.owner);
  await expectTabBadge("1");
  await press("Periksa bukti Kenanga Laundry");
  await press("Terima pembayaran");
  await expectText("Pembayaran tercatat");

  const { device } = await openCommunityTab(member.owner);
  await expectText("Kas komunitas Rp50.000");
  await press("Rp50.000 · Kuitansi 0001");
  await press("Kuitansi 0001");
  await press("Bagikan PDF");
  expect(await waitForCall(device.printer.sharePdf)).toMatchObject({
    fileName: "Kuitansi-0001.pdf",
    html: expect.stringContaining("lima puluh ribu rupiah"),
  });
});

test("only a new bill reaches the member as a notification and a tab badge", async () => {
  const community = await createTestCommunity();
  const { device } = await openCommunityTab(community.member);
  await expectText("Belum ditagih");
  await waitForSubscription("ownNewestBills");

  await seedDocuments({
    [`${community.path}/bills/linked`]: {
      businessId: community.member.businessId,
      title: "Kopdar",
      createdAt: new Date("2026-01-01"),
    },
  });
  await issueDues(community.manager, { communityId: community.id });

  await expectTabBadge("1");
  await waitFor(() =>
    expect(device.pushService.log).toContainEqual(
      expect.objectContaining({ body: "Yang perlu dibayar Rp50.000." }),
    ),
  );
  expect(device.pushService.log).not.toContainEqual(
    expect.objectContaining({ title: "Tagihan baru: Kopdar" }),
  );
});

test("a manager who goes back during an acceptance stays on the tabs", async () => {
  const community = await createCommunityWithProof();
  await openCommunityTab(community.manager);
  await press("Periksa bukti Kenanga Laundry");
  const buttons = [await findLabel("Terima pembayaran"), await findLabel("Kembali")];

  buttons.forEach((button) => fireEvent.press(button));

  await expectText("Pembayaran tercatat");
  await expectText("Kas komunitas Rp50.000");
});

test("a rejection reaches the member's open screen with its reason", async () => {
  const community = await createCommunityWithProof();
  await openCommunityTab(community.member);
  await expectText("Bukti Rp50.000 sedang dicek");

  await rejectPaymentProof(community.manager, {
    communityId: community.id,
    proofId: "proof",
    reason: "Fotonya buram",
  });

  await expectText("Fotonya buram");
  await expectText("Bayar dan kirim bukti");
});

test("a manager accepts a proof at the amount that arrived", async () => {
  const community = await createCommunityWithProof();
  await renderScreen(community.manager, "CommunityProof", { proofId: "proof" });

  await press("Ubah nominal");
  await fill("Uang diterima", "45000");
  await press("Terima nominal ini");

  await expectText("Pembayaran tercatat");
  expect(await community.list("payments")).toMatchObject([{ amountIdr: 45000 }]);
});

test("a member reads why the payment of their accepted proof was voided", async () => {
  const { id: communityId, manager, member } = await createCommunityWithProof();
  const acceptance = { communityId, proofId: "proof", amountIdr: 45000 };
  const { paymentId } = await acceptPaymentProof(manager, acceptance);
  await voidDuesPayment(manager, { communityId, paymentId, reason: "Dana tidak masuk" });

  await openCommunityTab(member);

  await expectText("Pembayaran Rp45.000 dibatalkan");
  await expectText("Dana tidak masuk");
});

test("a member withdraws a proof", async () => {
  const community = await createCommunityWithProof();
  await openCommunityTab(community.member);

  await press("Lihat");
  await press("Tarik bukti");
  await expectText("Tarik bukti ini?");
  await press("Tarik bukti");

  await expectText("Bukti Rp50.000 ditarik");
});
