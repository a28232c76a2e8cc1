import { toRecord } from "../../../domain/record.js";
import { formatReceiptUrl, LEGAL_PAGE_PATHS } from "../../../domain/web/links.js";
import { getBusinessReference } from "../../../functions/src/shared/firebase.js";

const BUSINESS_ID = "melati";
const ORDER_IDS = {
  "in-progress": "order-washing",
  ready: "order-ready",
  "failed-dropoff": "order-uncollected",
  "handed-over": "order-delivered",
  cancelled: "order-cancelled",
};

function getCollection(name) {
  return getBusinessReference(BUSINESS_ID).collection(name);
}

async function readFirstRecord(query) {
  return toRecord((await query.limit(1).get()).docs[0]);
}

async function readReceiptUrl(orderId) {
  const order = toRecord(await getCollection("orders").doc(orderId).get());
  return formatReceiptUrl(process.env.WEB_BASE_URL, BUSINESS_ID, order);
}

export const scenarios = [
  {
    name: "receipt",
    async run({ captureWebPage }) {
      const captureReceipt = async (name, orderId) =>
        captureWebPage(name, await readReceiptUrl(orderId));
      for (const [name, orderId] of Object.entries(ORDER_IDS)) await captureReceipt(name, orderId);
      await captureWebPage("not-found", `${process.env.WEB_BASE_URL}/n/unknown`);

      const depositPayment = await readFirstRecord(
        getCollection("payments").where("method", "==", "deposit"),
      );
      await captureReceipt("prepaid", depositPayment.orderId);
      const dropoff = await readFirstRecord(
        getCollection("deliveries")
          .where("kind", "==", "dropoff")
          .where("status", "==", "en_route"),
      );
      await captureReceipt("on-the-way", dropoff.orderId);
      const unweighedOrder = await readFirstRecord(
        getCollection("orders").where("isUnweighed", "==", true),
      );
      await captureReceipt("unweighed", unweighedOrder.id);
    },
  },
  {
    name: "legal",
    async run({ capture, captureWebPage, scrollTo }) {
      await scrollTo("Kebijakan privasi");
      await capture("sign-in-links");
      for (const path of Object.values(LEGAL_PAGE_PATHS).flatMap(Object.values)) {
        await captureWebPage(path.slice(1), process.env.WEB_BASE_URL + path);
      }
    },
  },
];
