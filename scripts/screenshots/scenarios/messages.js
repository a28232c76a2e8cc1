import { ACCOUNT_ID, PHONE_NUMBER_ID } from "../../../dev/servers/whatsApp/account.js";
import { getBusinessReference } from "../../../functions/src/shared/firebase.js";

async function findOrderIdWithoutPhone() {
  const orders = getBusinessReference("melati").collection("orders");
  const { docs } = await orders.where("customerPhone", "==", null).get();
  return docs.find((order) => order.get("status") === "delivered").id;
}

export const scenarios = [
  {
    name: "sheet",
    login: "owner",
    async run({ openRoute, press, capture }) {
      const orderIdsByName = {
        "sheet-received": "order-received",
        "sheet-uncollected": "order-uncollected",
        "sheet-no-phone": await findOrderIdWithoutPhone(),
      };
      for (const [name, orderId] of Object.entries(orderIdsByName)) {
        await openRoute("OrderDetail", { orderId });
        await press("Kabari");
        await capture(name);
        await press("Salin");
        await press("Kembali");
      }
    },
  },
  {
    name: "templates",
    login: "owner",
    async run({ openRoute, press, fill, capture }) {
      await openRoute("MessageSettings");
      await capture("settings");
      await press("Cucian siap");
      await capture("template");
      await fill("Isi pesan", "Halo {pelanggan}, nota {kode} sudah siap.");
      await press("Simpan templat");
      await capture("template-invalid");
    },
  },
  {
    name: "channel",
    login: "member",
    async run({ openRoute, press, fill, capture, waitForText }) {
      await openRoute("MessageSettings");
      await press("Hubungkan nomor bisnis");
      await fill("ID nomor telepon", PHONE_NUMBER_ID);
      await fill("ID akun WhatsApp Business", ACCOUNT_ID);
      await fill("Token akses permanen", "expired-token");
      await press("Hubungkan dan ajukan templat");
      await waitForText("Token WhatsApp salah");
      await capture("channel-rejected");
      await fill("Token akses permanen", `EAA${Date.now()}`);
      await press("Hubungkan dan ajukan templat");
      await waitForText("Ditinjau Meta");
      await capture("channel-connected");
      await press("Putuskan nomor");
      await capture("channel-disconnect");
      await press("Putuskan nomor");
      await waitForText("Hubungkan nomor bisnis");
    },
  },
];
