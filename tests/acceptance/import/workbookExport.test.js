import { expectText, fill, press } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { renderProxiedScreen } from "../../support/interruptions.js";
import { renderScreen } from "../../support/renderScreen.js";
import { addOrder } from "../../support/trading.js";
import { waitForCall } from "../../support/waitForCall.js";
import { parseWorkbook } from "../../support/workbook.js";

let business;

beforeAll(async () => {
  business = await createTestBusiness();
  for (const date of ["2026-03-09", "2026-03-10"]) {
    const { orderId } = await addOrder(business.owner);
    await business.seed(`orders/${orderId}`, { createdAt: new Date(`${date}T03:00Z`) });
  }
});

test("the owner exports a date range from the report, and shares the file", async () => {
  const { device } = await renderScreen(business.owner, "Reports", { period: "2026-03" });

  await press("Ekspor");
  await press("Pembukuan");
  await press("Dari tanggal");
  await fill("YYYY-MM-DD HH:mm", "2026-03-10 10:00");
  await press("Pilih");
  await press("Buat berkas Excel");
  await press("Bagikan");
  await expectText("Ketuk untuk membagikan lagi");

  const { fileName, content } = await waitForCall(device.sharing.shareFile);
  expect(fileName).toBe("Melati-Laundry-Semua-cabang-2026-03-10-2026-03-31.xlsx");
  expect((await parseWorkbook(content)).listRecords("Pesanan")).toMatchObject([
    { Kode: "TBT-0002", Total: 24500 },
  ]);
});

test("an export whose response is lost continues on a retry", async () => {
  const { proxy } = await renderProxiedScreen(business.owner, "WorkbookExport", { period: "2026" });
  proxy.failNextSave("lostResponse", /createWorkbook/);

  await press("Buat berkas Excel");
  await expectText("Server tidak menjawab. Periksa koneksi, lalu coba lagi.");
  await press("Coba lagi");

  await expectText("Berkas siap dibagikan");
});

test("cancelling an export returns to its dates", async () => {
  const { proxy } = await renderProxiedScreen(business.owner, "WorkbookExport", { period: "2026" });
  const [request] = await Promise.all([
    proxy.holdNextSave(/createWorkbook/),
    press("Buat berkas Excel"),
  ]);

  await press("Batalkan ekspor");
  request.fail();

  await expectText("31 Des 2026");
});
