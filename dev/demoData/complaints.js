import { createRoundFields } from "../../domain/complaints/complaint.js";
import { HOUR_MS } from "../../domain/duration.js";
import { createStaffStamp } from "../../domain/stamp.js";
import { DEMO_LOGINS } from "../demoLogins.js";
import { addTime, writeDocuments } from "./support.js";

const BUSINESS_PATH = "businesses/melati";

const RECEIPT_SETTINGS = {
  header: "Buka setiap hari 07.00-21.00",
  footer: "Bawa nota ini saat mengambil.\nKomplain maksimal 2 x 24 jam.\nTerima kasih!",
};

const COMPLAINTS = [
  {
    id: "complaint-open",
    branchId: "tebet",
    text: "Noda kopi di kerah kemeja putih masih terlihat.",
    statuses: ["open"],
  },
  {
    id: "complaint-in-progress",
    branchId: "tebet",
    text: "Kaus kaki hitam kurang sepasang. Mungkin terbawa ke kantong lain.",
    statuses: ["open", "in_progress"],
  },
  {
    id: "complaint-depok",
    branchId: "depok",
    text: "Minta parfum Lavender, tetapi yang dipakai Sakura.",
    statuses: ["open"],
  },
  {
    id: "complaint-resolved",
    branchId: "tebet",
    text: "Satu handuk biru tidak ada saat kantong dibuka di rumah.",
    statuses: ["open", "in_progress", "resolved"],
    outcome: "returned",
    outcomeNote: "Ditemukan di pengering dan diantar sore itu juga.",
  },
  {
    id: "complaint-bekasi",
    branchId: "bekasi",
    text: "Dua kancing blus lepas.",
    statuses: ["open", "resolved"],
    outcome: "compensated",
    outcomeNote: "Ongkos jahit diganti.",
  },
];

function createComplaintEntry({ id, statuses, ...fields }, order, now) {
  const cashier = DEMO_LOGINS.find((login) => login.id === order.cashierId);
  const deliveredAt = order.timeline.delivered.at;
  const stepDurationMs = Math.min(3 * HOUR_MS, (now - deliveredAt) / statuses.length);
  const timeline = Object.fromEntries(
    statuses.map((status, index) => [
      status,
      createStaffStamp(cashier, addTime(deliveredAt, (index + 1) * stepDurationMs)),
    ]),
  );
  const complaint = {
    orderId: order.id,
    orderCode: order.code,
    customerName: order.customerName,
    status: statuses.at(-1),
    ...createRoundFields(timeline.open),
    timeline,
    previousRounds: [],
    createdAt: timeline.open.at,
    ...fields,
  };
  return [`${BUSINESS_PATH}/complaints/${id}`, complaint];
}

export async function seedComplaints({ now, orders }) {
  const entries = COMPLAINTS.map((complaint, index) => {
    const deliveredOrders = orders.filter(
      ({ status, branchId }) => status === "delivered" && branchId === complaint.branchId,
    );
    return createComplaintEntry(complaint, deliveredOrders.at(-1 - index), now);
  });
  await writeDocuments([...entries, [`${BUSINESS_PATH}/settings/receipt`, RECEIPT_SETTINGS]]);
}
