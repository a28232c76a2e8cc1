import { getDocsFromServer } from "firebase/firestore";
import {
  createComplaint,
  queryComplaints,
  queryLatestUnresolvedComplaints,
  resolveComplaint,
  startComplaint,
} from "../../../data/complaints/complaints.js";
import { createTestBusiness, DEPOK } from "../../support/business.js";
import { addOrder } from "../../support/trading.js";

let business;
let owner;
let orderId;

beforeAll(async () => {
  business = await createTestBusiness();
  ({ owner } = business);
  ({ orderId } = await addOrder(owner));
  const depokOrder = await addOrder(owner, { branch: DEPOK });
  await createComplaint(owner, { complaintId: "resolved", orderId, text: "Bau apek" });
  await createComplaint(owner, { complaintId: "open", orderId, text: "Noda" });
  await createComplaint(owner, { complaintId: "depok", orderId: depokOrder.orderId, text: "Noda" });
  await resolveComplaint(owner, { complaintId: "resolved", outcome: "returned" });
});

test.each([
  [null, null, ["depok", "open", "resolved"]],
  [null, "open", ["depok", "open"]],
  ["tebet", null, ["open", "resolved"]],
  ["tebet", "resolved", ["resolved"]],
])("lists branchId %s and status %s, newest first", async (branchId, status, expectedIds) => {
  const { docs } = await getDocsFromServer(queryComplaints(owner, { branchId, status }));

  expect(docs.map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  [null, ["depok", "open"]],
  ["tebet", ["open"]],
])("lists the latest unresolved complaints of branchId %s", async (branchId, expectedIds) => {
  const { docs } = await getDocsFromServer(queryLatestUnresolvedComplaints(owner, { branchId }));

  expect(docs.map(({ id }) => id)).toEqual(expectedIds);
});

test("retried saves leave a complaint unchanged", async () => {
  const savedComplaint = await business.read("complaints/resolved");

  await createComplaint(owner, { complaintId: "resolved", orderId, text: "Bau apek" });
  await resolveComplaint(owner, { complaintId: "resolved", outcome: "returned" });

  expect(await business.read("complaints/resolved")).toEqual(savedComplaint);
});

test.each([
  ["started", startComplaint],
  ["resolved with another outcome", resolveComplaint],
])("a resolved complaint cannot be %s", async (_, advance) => {
  await expect(
    advance(owner, { complaintId: "resolved", outcome: "explained" }),
  ).rejects.toMatchObject({ code: "complaint/already-resolved" });
});
