import { recordAttendance } from "../../data/attendance/attendance.js";
import { createTestBusiness, TEBET } from "../support/business.js";
import { createId } from "../support/clients.js";
import { createProxiedClient } from "../support/networkProxy.js";
import { addCustomer } from "../support/trading.js";

function clockIn(client) {
  const { id: branchId, lat, lng } = TEBET;
  const position = { lat, lng, accuracyM: 8, isMocked: false };
  return recordAttendance(client, { attendanceId: createId(), kind: "in", branchId, ...position });
}

describe.each([
  ["a Firestore commit", addCustomer, "customers"],
  ["a callable", clockIn, "attendance"],
])("%s", (_, save, collection) => {
  let business, client, proxy;

  beforeEach(async () => {
    business = await createTestBusiness();
    ({ client, proxy } = await createProxiedClient(business.owner));
  });
  afterEach(() => proxy.stop());

  test.each([
    ["droppedRequest", 0],
    ["lostResponse", 1],
  ])("fails after %s, and stores %i records", async (fault, expectedCount) => {
    proxy.failNextSave(fault);

    await expect(save(client)).rejects.toThrow();
    expect(await business.list(collection)).toHaveLength(expectedCount);
  });

  test("that is held can be delivered after the device saw it fail", async () => {
    const heldRequest = proxy.holdNextSave();
    heldRequest.then((request) => request.fail());
    await expect(save(client)).rejects.toThrow();
    expect(await business.list(collection)).toHaveLength(0);

    await (await heldRequest).deliver();

    expect(await business.list(collection)).toHaveLength(1);
  });

  test("that does not match the pattern is forwarded", async () => {
    proxy.failNextSave("droppedRequest", /createOrder/);

    await save(client);

    expect(await business.list(collection)).toHaveLength(1);
  });
});
