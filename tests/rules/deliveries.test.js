import { serverTimestamp } from "firebase/firestore";
import { queryOwnOpenDeliveries } from "../../data/deliveries/deliveries.js";
import { createDeliveryFields, createStatusFields } from "../../domain/deliveries/delivery.js";
import { addDelivery, ADDRESS } from "../support/deliveries.js";
import { listFieldValues } from "../support/queries.js";
import {
  createActors,
  deleteAs,
  expectAllowed,
  expectDenied,
  getAs,
  listActorsExcept,
  listAs,
  setAs,
  updateAs,
} from "../support/rules.js";

const READERS = ["owner", "cashier", "otherBranchCashier", "driver"];

let business;
let actors;
let orderId;
let deliveryPath;
let positionPath;

function listOthers(...names) {
  return [...listActorsExcept(...names), "otherDriver"];
}

function changeStatus(name, status, fields) {
  return updateAs(actors[name], deliveryPath, {
    ...createStatusFields(status, serverTimestamp()),
    ...fields,
  });
}

async function requestPickup(name, overrides) {
  const fields = createDeliveryFields({
    order: await business.read(`orders/${orderId}`),
    kind: "pickup",
    destination: { address: ADDRESS, note: "" },
    createdAt: serverTimestamp(),
  });
  return setAs(actors[name], `${business.path}/deliveries/${orderId}-pickup`, {
    ...fields,
    ...overrides,
  });
}

function writePosition(name, overrides) {
  const fields = { driverId: actors.driver.userId, lat: -6.2, lng: 106.8, at: serverTimestamp() };
  return setAs(actors[name], positionPath, { ...fields, ...overrides });
}

beforeAll(async () => {
  ({ business, actors } = await createActors());
  actors.otherDriver = await business.addStaff("driver", { name: "Rudi" });
  ({ orderId } = await addDelivery(actors.cashier, { kind: "dropoff", driver: actors.driver }));
  deliveryPath = `${business.path}/deliveries/${orderId}-dropoff`;
  positionPath = `${business.path}/driverPositions/${actors.driver.userId}`;
});

describe("deliveries", () => {
  test.each(READERS)("%s reads the delivery", async (name) => {
    await expectAllowed(getAs(actors[name], deliveryPath));
  });

  test.each(listOthers(...READERS))("%s cannot read the delivery", async (name) => {
    await expectDenied(getAs(actors[name], deliveryPath));
  });

  test("a driver lists only their own deliveries", async () => {
    const delivery = await addDelivery(actors.cashier, { driver: actors.otherDriver });

    expect(await listFieldValues(queryOwnOpenDeliveries(actors.otherDriver), "orderId")).toEqual([
      delivery.orderId,
    ]);
  });

  test.each(["deliveries", "customers", "orders", "payments", "driverPositions"])(
    "a driver cannot list %s",
    async (collection) => {
      await expectDenied(listAs(actors.driver, `${business.path}/${collection}`));
    },
  );

  test("a driver cannot read the order of their delivery", async () => {
    await expectDenied(getAs(actors.driver, `${business.path}/orders/${orderId}`));
  });

  test("a deactivated driver cannot read their delivery", async () => {
    const driver = await business.addStaff("driver");
    const { deliveryId } = await addDelivery(actors.cashier, { driver });
    await business.seed(`staff/${driver.userId}`, { active: false });

    await expectDenied(getAs(driver, `${business.path}/deliveries/${deliveryId}`));
  });

  test.each(listOthers("owner", "cashier"))("%s cannot request a delivery", async (name) => {
    await expectDenied(requestPickup(name));
  });

  test.each([
    { balanceIdr: 0 },
    { orderState: "ready" },
    { orderCode: "TBT-9999" },
    { customerName: "Joko" },
    { branchId: "depok" },
    { driverName: "Rudi" },
    { address: "" },
    { lat: 91 },
    { extra: 1 },
  ])("a request cannot hold %j", async (overrides) => {
    await expectDenied(requestPickup("cashier", overrides));
  });

  test.each(["address", "note"])("a request cannot have an oversized %s", async (field) => {
    await expectDenied(requestPickup("cashier", { [field]: "x".repeat(501) }));
  });

  test("the branch's cashier requests a delivery", async () => {
    await expectAllowed(requestPickup("cashier"));
  });

  test.each(listOthers("owner", "cashier"))("%s cannot cancel the delivery", async (name) => {
    await expectDenied(changeStatus(name, "cancelled"));
  });

  test.each(listOthers("owner", "cashier"))("%s cannot reassign the delivery", async (name) => {
    await expectDenied(
      changeStatus(name, "assigned", { driverId: actors.otherDriver.userId, driverName: "Rudi" }),
    );
  });

  test("a cashier cannot assign an operator", async () => {
    await expectDenied(
      changeStatus("cashier", "assigned", { driverId: actors.operator.userId, driverName: "Joko" }),
    );
  });

  test.each(listOthers("driver"))("%s cannot set the assignee's status", async (name) => {
    await expectDenied(changeStatus(name, "failed", { failureReason: "Rumah kosong" }));
  });

  test.each([
    ["depart with an order that is not ready", "en_route", {}],
    ["fail without a reason", "failed", { failureReason: "" }],
    ["fail with an oversized reason", "failed", { failureReason: "x".repeat(501) }],
    ["change the balance", "failed", { failureReason: "Rumah kosong", balanceIdr: 0 }],
  ])("the driver cannot %s", async (name, status, fields) => {
    await expectDenied(changeStatus("driver", status, fields));
  });

  test("the owner cannot delete a delivery", async () => {
    await expectDenied(deleteAs(actors.owner, deliveryPath));
  });
});

describe("driver positions", () => {
  test("a driver writes their own position", async () => {
    await expectAllowed(writePosition("driver"));
  });

  test.each(listOthers("driver"))("%s cannot write the position", async (name) => {
    await expectDenied(writePosition(name));
  });

  test.each(listOthers("driver"))("%s cannot delete the position", async (name) => {
    await expectDenied(deleteAs(actors[name], positionPath));
  });

  test.each([{ at: new Date(0) }, { lng: 181 }, { lat: "0" }, { extra: 1 }])(
    "a position cannot hold %j",
    async (overrides) => {
      await expectDenied(writePosition("driver", overrides));
    },
  );

  test.each(READERS)("%s reads the position", async (name) => {
    await expectAllowed(getAs(actors[name], positionPath));
  });

  test.each(listOthers(...READERS))("%s cannot read the position", async (name) => {
    await expectDenied(getAs(actors[name], positionPath));
  });
});
