import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as messages from "../../../data/messages/messages.js";
import { DomainError } from "../../../domain/DomainError.js";
import { expectText, fill, findLabel, press, renderApp } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { createChannelCredential, listSentMessages } from "../../support/chatChannel.js";
import { addCustomer, addOrder } from "../../support/trading.js";
import { waitForCall } from "../../support/waitForCall.js";

/** Starts the app as `role`, in a new business that has one unpaid order. */
async function renderAppWithOrder(role, customerFields = { phone: "0812-0000-0142" }) {
  const { owner, addStaff } = await createTestBusiness();
  const customerId = await addCustomer(owner, customerFields);
  const { orderId } = await addOrder(owner, { customerId });
  const app = await renderApp(role === "owner" ? owner : await addStaff(role));

  async function openMessageSheet() {
    await app.openRoute("OrderDetail", { orderId });
    await press("Kabari");
  }

  return { ...app, owner, openMessageSheet };
}

test("an edited template is previewed, and opens WhatsApp with the name as text", async () => {
  const customer = { name: "<b>Ani & {sisa} 🌸", phone: "0812-0000-0142" };
  const { device, openRoute, openMessageSheet } = await renderAppWithOrder("owner", customer);
  await openRoute("MessageSettings");
  await press("Pengingat bayar");
  await fill("Isi pesan", "Hai , sisa {sisa}");
  const selection = { start: 4, end: 4 };
  fireEvent(await findLabel("Isi pesan"), "selectionChange", { nativeEvent: { selection } });
  await press("Nama");
  await expectText("Hai Rina, sisa Rp14.500");
  await press("Simpan templat");
  await expectText("Templat pesan");

  await openMessageSheet();
  await press("Pengingat bayar");
  await expectText("Hai <b>Ani & {sisa} 🌸, sisa Rp24.500");
  await press("Buka WhatsApp");

  expect(await waitForCall(device.linking.openUrl)).toBe(
    "whatsapp://send?phone=6281200000142&text=Hai%20%3Cb%3EAni%20%26%20%7Bsisa%7D%20%F0%9F%8C%B8%2C%20sisa%20Rp24.500",
  );
});

test("without WhatsApp, the text is copied", async () => {
  const { device, openMessageSheet } = await renderAppWithOrder("cashier");
  device.linking.openUrl = (url) => Promise.reject(new Error(`No app handles url ${url}`));
  await openMessageSheet();

  await press("Buka WhatsApp");

  await expectText("WhatsApp tidak terpasang. Teksnya sudah disalin.");
  expect(device.clipboard.copyText.calls).toEqual([expect.stringContaining("Nota: TBT-0001")]);
});

test("for a customer without a phone, WhatsApp asks for the recipient", async () => {
  const { device, openMessageSheet } = await renderAppWithOrder("cashier", {});
  await openMessageSheet();
  await expectText("Pilih kontaknya sendiri di WhatsApp, atau salin teksnya.");

  await press("Buka WhatsApp");

  expect(await waitForCall(device.linking.openUrl)).toMatch(/^whatsapp:\/\/send\?text=Halo/);
});

test("the owner connects a channel, sends through it and disconnects it", async () => {
  const { openRoute, openMessageSheet } = await renderAppWithOrder("owner");
  const credential = createChannelCredential();
  await openRoute("MessageSettings");
  await press("Hubungkan nomor bisnis");
  await fill("ID nomor telepon", credential.phoneNumberId);
  await fill("ID akun WhatsApp Business", credential.accountId);
  await fill("Token akses permanen", credential.accessToken);
  await press("Hubungkan dan ajukan templat");
  await press("Ajukan dan cek status");
  await expectText("Disetujui");

  await openMessageSheet();
  await press("Kirim pesan");
  await expectText("Pesan dikirim lewat nomor bisnis");
  expect(await listSentMessages(credential)).toEqual([
    { to: "+6281200000142", text: expect.stringContaining("Total: Rp24.500") },
  ]);

  await press("Kembali");
  await press("Putuskan nomor");
  await expectText("Putuskan nomor bisnis?");
  await press("Putuskan nomor");
  await expectText("Hubungkan nomor bisnis");
});

test("when the channel rejects a message, the sheet offers WhatsApp", async () => {
  const { device, owner, openMessageSheet } = await renderAppWithOrder("cashier");
  await messages.connectChatChannel(owner, createChannelCredential());
  await openMessageSheet();

  await press("Kirim pesan");

  await expectText("Templat ini belum disetujui Meta. Kirim lewat WhatsApp di HP ini.");
  expect(device.linking.openUrl.calls).toEqual([]);
  await press("Buka WhatsApp");
  expect(await waitForCall(device.linking.openUrl)).toContain("phone=6281200000142&text=Halo");
});

test("a message that fails after its sheet has closed does not open WhatsApp", async () => {
  const { device, owner, openMessageSheet } = await renderAppWithOrder("cashier");
  await messages.connectChatChannel(owner, createChannelCredential());
  let rejectResponse;
  const response = new Promise((_, reject) => {
    rejectResponse = reject;
  });
  jest.spyOn(messages, "sendChatNotification").mockReturnValueOnce(response);
  await openMessageSheet();
  await waitFor(() => expect(screen.getByLabelText("Kirim pesan")).toBeEnabled());
  // `press` would wait for the response.
  fireEvent.press(screen.getByLabelText("Kirim pesan"));
  await press("Tutup");

  rejectResponse(new DomainError("network/unreachable", "the request timed out"));

  await expectText(/^Pesan untuk Rina Wulandari \(TBT-0001\) tidak terkirim/);
  expect(device.linking.openUrl.calls).toEqual([]);
});
