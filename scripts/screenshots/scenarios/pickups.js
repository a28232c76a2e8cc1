import { getBusinessReference } from "../../../functions/src/shared/firebase.js";

export const scenarios = [
  {
    name: "booking",
    login: "cashier",
    async run({ openRoute, press, fill, capture }) {
      await openRoute("NewOrder", { customerId: "customer-7", isPickup: true });
      await press("Jemput");
      await fill("Alamat", "Jl. Tebet Timur Dalam No. 21");
      await press("Besok");
      await capture("request");
      await press("Simpan antar jemput");
      await capture("unweighed-form");
    },
  },
  {
    name: "weighing",
    login: "cashier",
    async run({ openRoute, press, fill, capture }) {
      await openRoute("OrderDetail", { orderId: "order-unweighed" });
      await capture("unweighed-order");
      await press("Timbang");
      await fill("Jumlah Kiloan", "4,2");
      await capture("weighing");
    },
  },
  {
    name: "cash",
    login: "cashier",
    async run({ openRoute, press, fill, capture, scrollTo }) {
      const deliveries = getBusinessReference("melati").collection("deliveries");
      const [heldDelivery] = (await deliveries.where("heldIdr", ">", 0).get()).docs;
      await scrollTo("Komplain belum tuntas");
      await capture("attention");
      await openRoute("DeliveryDetail", { deliveryId: heldDelivery.id });
      await capture("held-delivery");
      await openRoute("DriverCash");
      await capture("driver-cash");
      await press(`Terima uang dari ${heldDelivery.get("driverName")}`);
      await fill("Uang yang disetor", "10000");
      await capture("shortfall");
    },
  },
  {
    name: "handover",
    login: "cashier",
    async run({ openRoute, press, capture }) {
      await openRoute("OrderDetail", { orderId: "order-ready-unpaid" });
      await press("Serahkan");
      await capture("handover");
    },
  },
];
