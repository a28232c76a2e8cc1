/** @jest-environment-options {"isTriggerless": true} */
import { createCustomerFields } from "../../../domain/customers/customer.js";
import { DAY_MS } from "../../../domain/duration.js";
import { expectText, fill, press } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { renderScreen } from "../../support/renderScreen.js";
import { expectMatchingTexts } from "../../support/textSequence.js";
import { addCustomer } from "../../support/trading.js";
import { waitForCall } from "../../support/waitForCall.js";

let business;

describe("search", () => {
  beforeAll(async () => {
    business = await createTestBusiness();
    await addCustomer(business.owner, { name: "Siti Nur Aisyah" });
    const profile = { name: "Siti Rahayu", phone: null, address: "" };
    const fields = createCustomerFields({
      businessId: business.id,
      profile,
      createdAt: new Date(),
    });
    await Promise.all(
      Array.from({ length: 100 }, (_, index) => business.seed(`customers/siti-${index}`, fields)),
    );
  });

  beforeEach(() => renderScreen(business.owner, "CustomerList"));

  test("two words in any order find a customer behind 100 who share one of them", async () => {
    await fill("Nama atau nomor HP", "ais sit");

    await expectMatchingTexts(/^Siti .+/, ["Siti Nur Aisyah"]);
  });

  test("a search stops after 100 records without a match, and continues on request", async () => {
    await fill("Nama atau nomor HP", "siti a");

    await press("Cari lebih jauh");

    await expectMatchingTexts(/^Siti .+/, ["Siti Nur Aisyah"]);
  });
});

describe("a second Rina", () => {
  beforeEach(async () => {
    business = await createTestBusiness();
    await addCustomer(business.owner, { name: "Rina", address: "Jl. Tebet Barat 7" });
    await renderScreen(business.owner, "CustomerList");
    await press("Tambah pelanggan");
    await fill("Nama pelanggan", "rina");
    await fill("Nomor HP", "081200000142");
    await press("Simpan pelanggan");
    await expectText("Rina sudah terdaftar");
  });

  test("gives the typed phone to the first one when she is the same person", async () => {
    await press(/Tebet Barat 7/);

    await expectText("Riwayat pesanan");
    expect(await business.list("customers")).toMatchObject([
      { name: "Rina", phone: "+6281200000142", address: "Jl. Tebet Barat 7" },
    ]);
  });

  test("is added when she is a different person", async () => {
    await press("Orang lain, tambah baru");

    await expectText("Riwayat pesanan");
    expect(await business.list("customers")).toHaveLength(2);
  });
});

describe("inactive customers", () => {
  let device;

  beforeEach(async () => {
    business = await createTestBusiness();
    for (const [name, dayCount] of Object.entries({ Ayu: 29, Budi: 31, Citra: 65 })) {
      const customerId = await addCustomer(business.owner, {
        name,
        phone: `0812000001${dayCount}`,
      });
      await business.seed(`customers/${customerId}`, {
        lastVisitAt: new Date(Date.now() - dayCount * DAY_MS),
      });
    }
    ({ device } = await renderScreen(business.owner, "CustomerList"));
    await press("Lama tidak datang");
    await expectText("Berikutnya: Budi");
  });

  test("are filtered by the days since their last visit", async () => {
    await expectMatchingTexts(/^(Ayu|Budi|Citra)$/, ["Budi", "Citra"]);

    await press("60 hari");

    await expectText("Berikutnya: Citra");
    await expectText("65 hari lalu");
    await expectMatchingTexts(/^(Ayu|Budi|Citra)$/, ["Citra"]);
  });

  test("each get a WhatsApp draft, or are skipped", async () => {
    await press("Buka WhatsApp");
    await expectText("Berikutnya: Citra");
    await press("Lewati");

    await expectText("1 dilewati");
    expect(await waitForCall(device.linking.openUrl)).toMatch(
      /^whatsapp:\/\/send\?phone=6281200000131&text=Halo%20Budi/,
    );
  });
});
