import { serverTimestamp } from "firebase/firestore";
import { assignDelivery } from "../../data/deliveries/commands.js";
import {
  queryOwnAttemptedDeliveries,
  queryOwnOpenDeliveries,
} from "../../data/deliveries/queries.js";
import { getBusinessDate } from "../../domain/businessDate.js";
import { addDelivery } from "../support/deliveries.js";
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

  test("a driver lists a delivery that was reassigned from them", async () => {
    const driver = await business.addStaff("driver");
    const { deliveryId } = await addDelivery(actors.cashier, { driver });
    await assignDelivery(actors.cashier, { deliveryId, driverId: actors.driver.userId });
    const today = { date: getBusinessDate(new Date(), "WIB"), timeZone: "WIB" };

    expect(await listFieldValues(queryOwnAttemptedDeliveries(driver, today), "status")).toEqual([
      "assigned",
    ]);
  });

  test.each(listOthers())("%s cannot create a delivery", async (name) => {
    const { id, ...fields } = await business.read(`deliveries/${orderId}-dropoff`);

    await expectDenied(
      setAs(actors[name], `${business.path}/deliveries/${orderId}-pickup`, {
        ...fields,
        kind: "pickup",
      }),
    );
  });

  test.each(listOthers())("%s cannot update the delivery", async (name) => {
    await expectDenied(updateAs(actors[name], deliveryPath, { note: "Pagar hijau" }));
  });

  test.each([
    { driverHeldIdr: 1000 },
    { hasOpenDelivery: false },
    { delivery: false },
    { isUnweighed: true },
  ])("the owner cannot set %j on the order", async (fields) => {
    await expectDenied(updateAs(actors.owner, `${business.path}/orders/${orderId}`, fields));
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
