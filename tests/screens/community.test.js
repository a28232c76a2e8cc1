/** @jest-environment-options {"isTriggerless": true} */
import { screen, waitFor } from "@testing-library/react-native";
import { saveDuesPlan, voidBillingRun } from "../../data/community/commands.js";
import { expectNoText, expectText, fill, findLabel, press } from "../support/app.js";
import { createTestCommunity, CURRENT_PERIOD, TWO_OVERDUE_MONTHS } from "../support/community.js";
import { readDocument, seedDocuments } from "../support/database.js";
import { renderScreen } from "../support/renderScreen.js";
import { expectMatchingTexts } from "../support/textSequence.js";
import { waitForCall } from "../support/waitForCall.js";

async function openAsManager(options, routeName, params) {
  const community = await createTestCommunity(options);
  return { ...(await renderScreen(community.manager, routeName, params)), community };
}

async function waitForOpenedUrl(device) {
  return decodeURIComponent(await waitForCall(device.linking.openUrl));
}

test("two taps in the matrix mark a bill paid", async () => {
  await openAsManager(
    { addRecords: (builder) => builder.issueNextDues(new Date()) },
    "CommunityMatrix",
  );

  await press(/^Cemara Wash, /);
  await press("Tandai lunas");

  expect(await findLabel(/^Cemara Wash, .*, Lunas$/)).toBeTruthy();
});

test("a partial payment shows its allocation before it gives a receipt", async () => {
  await openAsManager(TWO_OVERDUE_MONTHS, "CommunityMember", { memberId: "cemara" });

  await press("Catat pembayaran");
  await fill("Uang diterima", "70000");
  await expectText("Sisa Rp30.000");
  await press("Simpan pembayaran");

  await expectText("Kuitansi 0001");
});

test("a payment is voided from its receipt", async () => {
  function addRecords(builder) {
    builder.addPayment("cemara", { amountIdr: 70000, createdAt: new Date() });
  }
  await openAsManager({ addRecords }, "CommunityReceipt", { paymentId: "receipt-1" });

  await press("Batalkan pembayaran");
  await fill("Alasan", "Salah anggota");
  await press("Batalkan pembayaran");

  await expectText("Pembayaran dibatalkan");
});

test("a one-off bill shows its member count and total before it is issued", async () => {
  await openAsManager({}, "CommunityBilling");

  await press("Buat tagihan khusus");
  await fill("Nama tagihan", "Kopdar");
  await fill("Nominal per anggota", "75000");
  await press("Anggota tertentu");
  await press("Cemara Wash");
  await press("Kenanga Laundry");
  await press("Pilih 2 anggota");
  await press("Periksa total");
  await expectText("Rp150.000");
  await press("Terbitkan tagihan");

  await expectText("0 dari 2 lunas");
});

test("the manager edits the reminder template", async () => {
  const { community } = await openAsManager(TWO_OVERDUE_MONTHS, "CommunityReminders");

  await press("Pesan pengingat");
  await fill("Isi pesan", "{nama}: {total}");
  await press("Simpan pesan");

  await expectText("Berikutnya: Cemara Wash");
  expect((await readDocument(community.path)).reminderTemplate).toBe("{nama}: {total}");
});

test("reminders step through the members in arrears with the community's template", async () => {
  const community = await createTestCommunity(TWO_OVERDUE_MONTHS);
  await seedDocuments({ [community.path]: { reminderTemplate: "{nama}: {total}" } });
  const { device } = await renderScreen(community.manager, "CommunityReminders");

  await press("Buka WhatsApp");

  await expectText("Berikutnya: Kenanga Laundry");
  await expectText(/Pengingat dibuka/);
  expect(await waitForOpenedUrl(device)).toBe(
    "whatsapp://send?phone=6281300000103&text=Cemara Wash: Rp100.000",
  );
});

describe("an opening balance", () => {
  function addRecords(builder) {
    builder.addCashEntry({
      kind: "opening",
      amountIdr: 1250000,
      description: "Dari buku lama",
      createdAt: new Date(),
    });
  }

  test("is entered in the cash book", async () => {
    await openAsManager({}, "CommunityCashBook");

    await press("Catat kas");
    await press("Saldo awal");
    await fill("Nominal", "1250000");
    await fill("Keterangan", "Dari buku lama");
    await press("Simpan catatan");

    await expectText("+Rp1.250.000");
  });

  test("is in the monthly recap", async () => {
    const { device } = await openAsManager({ addRecords }, "CommunityCashBook");

    await press("Laporan");
    await press("Kirim ke grup");

    expect(await waitForOpenedUrl(device)).toContain("*Saldo akhir: Rp1.250.000*");
  });

  test("is in the CSV export", async () => {
    const { device } = await openAsManager({ addRecords }, "CommunityCashBook");

    await press("Ekspor CSV");

    const { content } = await waitForCall(device.sharing.shareFile);
    expect(content).toContain("Dari buku lama;1250000;1250000");
  });
});

test("a later joiner reads as not billed until one action bills them", async () => {
  function addRecords(builder) {
    builder.issueNextDues(new Date());
    builder.addMember({ id: "lili", name: "Lili Laundry" });
  }
  await openAsManager({ addRecords }, "CommunityMatrix");
  await expectText("Belum ditagih");

  await press("Tagihkan");
  await press("Terbitkan tagihan");

  expect(await findLabel(/^Lili Laundry, .*, Belum bayar$/)).toBeTruthy();
});

describe("an issued month", () => {
  const runId = `dues-${CURRENT_PERIOD}`;
  let community;

  beforeEach(async () => {
    community = await createTestCommunity({
      addRecords: (builder) => builder.issueNextDues(new Date()),
    });
  });

  test("is voided with a reason", async () => {
    await renderScreen(community.manager, "CommunityBillingRun", { runId });

    await press("Batalkan semua tagihan");
    await fill("Alasan", "Salah nominal");
    await press("Batalkan semua tagihan");

    await expectText("Semua tagihan dibatalkan");
  });

  test("that was voided is issued again at the changed amount", async () => {
    await voidBillingRun(community.manager, { communityId: community.id, runId, reason: "Salah" });
    await renderScreen(community.manager, "CommunityBillingRun", { runId });

    await press("Terbitkan lagi");
    await press("Ubah iuran dulu");
    await fill("Iuran per bulan", "30000");
    await press("Simpan iuran");
    await press("Terbitkan lagi");
    await press("Terbitkan tagihan");

    await expectText("dari Rp90.000");
  });
});

test("a stale dues plan form shows the stored plan, and then saves", async () => {
  const { id: communityId, manager } = await createTestCommunity();
  await renderScreen(manager, "CommunityDuesPlan");
  await fill("Iuran per bulan", "30000");
  await saveDuesPlan(manager, {
    communityId,
    amountIdr: 50000,
    dueDay: 25,
    firstPeriod: CURRENT_PERIOD,
  });

  await press("Simpan iuran");

  await expectText(/diubah di perangkat lain/);
  expect(await screen.findByDisplayValue("25")).toBeTruthy();
  await fill("Iuran per bulan", "30000");
  await press("Simpan iuran");
  await expectText("Iuran bulanan tersimpan");
});

test("skipping every reminder claims nothing, and the manager is not offered", async () => {
  await openAsManager(TWO_OVERDUE_MONTHS, "CommunityReminders");

  await press("Lewati");
  await expectText("Berikutnya: Kenanga Laundry");
  await press("Lewati");

  await expectText("2 dilewati");
  await expectNoText("Tidak ada lagi yang perlu diingatkan hari ini");
});

describe("a removed debtor", () => {
  let community;

  beforeAll(async () => {
    community = await createTestCommunity({
      firstPeriod: "2025-01",
      addRecords(builder) {
        TWO_OVERDUE_MONTHS.addRecords(builder);
        builder.updateAccount("cemara", { status: "removed" });
      },
    });
  });

  beforeEach(() => renderScreen(community.manager, "CommunityMatrix"));

  test("is counted in the matrix", async () => {
    await waitFor(() =>
      expect(screen.getByLabelText("Semua")).toHaveAccessibilityValue({ text: "3" }),
    );
  });

  test("is found by phone when recording a payment", async () => {
    await press("Catat pembayaran");
    await expectText("Siapa yang membayar?");
    await fill("Nama, no. anggota, atau HP", "0813-0000-0103");
    await expectMatchingTexts(/^No\. \d+/, ["No. 003"]);
    await press("No. 003 · Tanpa aplikasi");

    await expectText("Jatuh tempo 10 Jan 2025");
  });
});

test("an expense above the balance is saved only after a confirmation", async () => {
  await openAsManager({}, "CommunityCashBook");
  await press("Catat kas");
  await fill("Nominal", "100000");
  await fill("Keterangan", "Spanduk");

  await press("Simpan catatan");
  await expectText("Melebihi saldo kas");
  await press("Tetap simpan");

  await expectText("Catatan kas tersimpan");
});

test("the yearly statement is shared as a PDF with the total arrears", async () => {
  const { device } = await openAsManager(TWO_OVERDUE_MONTHS, "CommunityCashBook");

  await press("Laporan tahunan");
  await press("Bagikan PDF");

  expect(await waitForCall(device.printer.sharePdf)).toMatchObject({
    fileName: `Laporan-Keuangan-${CURRENT_PERIOD.slice(0, 4)}.pdf`,
    html: expect.stringContaining("Rp300.000"),
  });
});
