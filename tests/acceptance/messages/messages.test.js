/** @jest-environment-options {"isTriggerless": true} */
import { fireEvent } from "@testing-library/react-native";
import * as messages from "../../../data/messages/messages.js";
import { DomainError } from "../../../domain/DomainError.js";
import { expectText, fill, findLabel, press } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { createChannelCredential, listSentMessages } from "../../support/chatChannel.js";
import { renderScreen } from "../../support/renderScreen.js";
import { addCustomer, addOrder } from "../../support/trading.js";
import { waitForCall } from "../../support/waitForCall.js";

let business;
let owner;

beforeEach(async () => {
  business = await createTestBusiness();
  ({ owner } = business);
});

/** Opens the message sheet of a new unpaid order as a cashier, and returns their device. */
async function openMessageSheet(customerFields = { phone: "0812-0000-0142" }) {
  const { orderId } = await addOrder(owner, {
    customerId: await addCustomer(owner, customerFields),
  });
  const { device } = await renderScreen(await business.addStaff("cashier"), "OrderDetail", {
    orderId,
  });
  await press("Kabari");
  return device;
}

test("the owner saves a template with a placeholder inserted at the cursor", async () => {
  await renderScreen(owner, "MessageSettings");
  await press("Pengingat bayar");
  await fill("Isi pesan", "Hai , sisa {sisa}");
  const selection = { start: 4, end: 4 };
  fireEvent(await findLabel("Isi pesan"), "selectionChange", { nativeEvent: { selection } });

  await press("Nama");
  await expectText("Hai Rina, sisa Rp14.500");
  await press("Simpan templat");

  await expectText("Templat pesan");
  expect((await business.read("settings/messages")).reminder).toBe("Hai {nama}, sisa {sisa}");
});

test("an edited template opens WhatsApp with the customer's name as text", async () => {
  await messages.saveMessageTemplate(owner, {
    kind: "reminder",
    template: "Hai {nama}, sisa {sisa}",
  });
  const device = await openMessageSheet({ name: "<b>Ani & {sisa} 🌸", phone: "0812-0000-0142" });
  await press("Pengingat bayar");
  await expectText("Hai <b>Ani & {sisa} 🌸, sisa Rp24.500");

  await press("Buka WhatsApp");

  expect(await waitForCall(device.linking.openUrl)).toBe(
    "whatsapp://send?phone=6281200000142&text=Hai%20%3Cb%3EAni%20%26%20%7Bsisa%7D%20%F0%9F%8C%B8%2C%20sisa%20Rp24.500",
  );
});

test("without WhatsApp, the text is copied", async () => {
  const device = await openMessageSheet();
  device.linking.openUrl = (url) => Promise.reject(new Error(`No app handles url ${url}`));

  await press("Buka WhatsApp");

  await expectText("WhatsApp tidak terpasang. Teksnya sudah disalin.");
  expect(device.clipboard.copyText.calls).toEqual([expect.stringContaining("Nota: TBT-0001")]);
});

test("for a customer without a phone, WhatsApp asks for the recipient", async () => {
  const device = await openMessageSheet({});
  await expectText("Pilih kontaknya sendiri di WhatsApp, atau salin teksnya.");

  await press("Buka WhatsApp");

  expect(await waitForCall(device.linking.openUrl)).toMatch(/^whatsapp:\/\/send\?text=Halo/);
});

test("the owner connects a channel, whose templates are then approved", async () => {
  const credential = createChannelCredential();
  await renderScreen(owner, "MessageSettings");

  await press("Hubungkan nomor bisnis");
  await fill("ID nomor telepon", credential.phoneNumberId);
  await fill("ID akun WhatsApp Business", credential.accountId);
  await fill("Token akses permanen", credential.accessToken);
  await press("Hubungkan dan ajukan templat");
  await press("Ajukan dan cek status");

  await expectText("Disetujui");
});

describe("with a connected channel", () => {
  let credential;

  beforeEach(async () => {
    credential = createChannelCredential();
    await messages.connectChatChannel(owner, credential);
  });

  test("a message is sent from the business's number", async () => {
    await messages.syncChatTemplates(owner);
    await openMessageSheet();

    await press("Kirim pesan");

    await expectText("Pesan dikirim lewat nomor bisnis");
    expect(await listSentMessages(credential)).toEqual([
      { to: "+6281200000142", text: expect.stringContaining("Total: Rp24.500") },
    ]);
  });

  test("the owner disconnects it", async () => {
    await renderScreen(owner, "MessageSettings");

    await press("Putuskan nomor");
    await expectText("Putuskan nomor bisnis?");
    await press("Putuskan nomor");

    await expectText("Hubungkan nomor bisnis");
  });

  test("the sheet offers WhatsApp for a message that the channel rejects", async () => {
    const device = await openMessageSheet();

    await press("Kirim pesan");

    await expectText("Templat ini belum disetujui Meta. Kirim lewat WhatsApp di HP ini.");
    expect(device.linking.openUrl.calls).toEqual([]);
    await press("Buka WhatsApp");
    expect(await waitForCall(device.linking.openUrl)).toContain("phone=6281200000142&text=Halo");
  });

  test("a message that fails after its sheet has closed does not open WhatsApp", async () => {
    let rejectResponse;
    const response = new Promise((_, reject) => {
      rejectResponse = reject;
    });
    jest.spyOn(messages, "sendChatNotification").mockReturnValueOnce(response);
    const device = await openMessageSheet();
    await press("Kirim pesan");
    await press("Tutup");

    rejectResponse(new DomainError("network/unreachable", "the request timed out"));

    await expectText(/^Pesan untuk Rina Wulandari \(TBT-0001\) tidak terkirim/);
    expect(device.linking.openUrl.calls).toEqual([]);
  });
});
