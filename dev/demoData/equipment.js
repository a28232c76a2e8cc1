import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../domain/duration.js";
import { createMachineChange, createMachineFields } from "../../domain/equipment/machine.js";
import { createStockChange, createStockNameFields } from "../../domain/equipment/stock.js";
import { createStaffStamp } from "../../domain/stamp.js";
import { DEMO_LOGINS } from "../demoLogins.js";
import { BUSINESSES } from "./catalog.js";
import { addTime, writeBusinessDocuments } from "./support.js";

const LOGIN_IDS = { tebet: "operator", depok: "cashier-depok", bekasi: "cashier-bekasi" };
const FAULT_NOTE = "Pemanas tidak menyala, teknisi sudah dihubungi";

const MACHINES = [
  { id: "washer-1", name: "Mesin cuci 1", kind: "washer", events: ["started", "ended", "started"] },
  { id: "washer-2", name: "Mesin cuci 2", kind: "washer", events: ["broken", "repaired"] },
  { id: "dryer-1", name: "Pengering gas", kind: "dryer", events: ["started", "ended", "broken"] },
  { id: "iron-1", name: "Setrika uap", kind: "iron", events: ["started", "ended"] },
  { id: "washer-depok", name: "Mesin cuci 10 kg", kind: "washer", branchId: "depok", events: [] },
  { id: "washer-bekasi", name: "Mesin cuci 8 kg", kind: "washer", branchId: "bekasi", events: [] },
];

/** The first of `quantities` is the opening stock, and the others are used. */
const STOCK_ITEMS = [
  { id: "detergent", name: "Deterjen cair", unit: "liter", lowAt: 5, quantities: [20, 6, 5.5, 5] },
  { id: "gas", name: "Gas 3 kg", unit: "tabung", lowAt: 2, quantities: [6, 2, 2, 1] },
  { id: "fragrance", name: "Parfum Sakura", unit: "liter", lowAt: 2, quantities: [10, 1.25, 1.5] },
  { id: "stain-remover", name: "Penghilang noda", unit: "ml", lowAt: 500, quantities: [5000, 250] },
  { id: "bleach", name: "Pemutih", unit: "liter", lowAt: 1, quantities: [5, 3, 2], archived: true },
  { id: "bags", name: "Plastik kemasan", unit: "pak", lowAt: 5, quantities: [24, 3, 4] },
  { id: "hangers", name: "Gantungan baju", unit: "pcs", lowAt: 50, quantities: [300, 40] },
  {
    id: "softener",
    name: "Pelembut",
    unit: "liter",
    lowAt: 3,
    quantities: [15, 4],
    branchId: "depok",
  },
  {
    id: "powder",
    name: "Deterjen bubuk",
    unit: "kg",
    lowAt: 5,
    quantities: [25, 7],
    branchId: "bekasi",
  },
];

/** Returns the record and its log. `createChange(record, step, at)` gives `{ changes, logFields }`. */
function listLoggedDocuments({ path, fields, steps, intervalMs, now, createChange }) {
  const login = DEMO_LOGINS.find(({ id }) => id === LOGIN_IDS[fields.branchId]);
  const record = { archived: false, ...fields, lastLogId: null };
  const logEntries = steps.map((step, index) => {
    const at = addTime(now, (index - steps.length) * intervalMs);
    const { changes, logFields } = createChange(record, step, at);
    Object.assign(record, changes, { lastLogId: `log-${index}` });
    return [`${path}/logs/${record.lastLogId}`, { ...logFields, ...createStaffStamp(login, at) }];
  });
  return [[path, record], ...logEntries];
}

export function seedEquipment({ orders, now }) {
  const [business] = BUSINESSES;
  const order = orders.find(({ id }) => id === "order-washing");
  const createdAt = addTime(now, -60 * DAY_MS);

  const machineEntries = MACHINES.flatMap(({ id, events, branchId = "tebet", ...terms }, index) =>
    listLoggedDocuments({
      path: `machines/${id}`,
      fields: {
        ...createMachineFields({ ...terms, branchId }, createdAt),
        createdAt: addTime(createdAt, index),
      },
      steps: events,
      intervalMs: 38 * MINUTE_MS,
      now,
      createChange: (machine, event, at) =>
        createMachineChange(machine, { event, order, reason: FAULT_NOTE, at }),
    }),
  );
  const stockEntries = STOCK_ITEMS.flatMap(({ id, quantities, branchId = "tebet", ...terms }) =>
    listLoggedDocuments({
      path: `stockItems/${id}`,
      fields: { ...terms, ...createStockNameFields(terms.name), branchId, qty: 0, createdAt },
      steps: quantities.map((qty, index) => ({
        kind: index === 0 ? "opening" : "use",
        qty,
        note: "",
      })),
      intervalMs: DAY_MS + HOUR_MS,
      now,
      createChange: createStockChange,
    }),
  );
  return writeBusinessDocuments(business.id, [...machineEntries, ...stockEntries]);
}
