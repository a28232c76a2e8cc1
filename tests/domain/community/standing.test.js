import { getBillState } from "../../../domain/community/bill.js";
import {
  findUnbilledPeriod,
  getArrears,
  listStandings,
  needsReminder,
} from "../../../domain/community/memberStanding.js";
import { addPendingProof, createPaymentProof } from "../../../domain/community/paymentProof.js";
import { addNextPayment, createEmptyLedger, createTwoBillLedger } from "./ledgerFixtures.js";

const { account, bills } = createTwoBillLedger();

function addProof(amountIdr) {
  return addPendingProof(account, createPaymentProof(account, { id: "proof", amountIdr }));
}

test.each([
  ["open", {}, "2027-01-10"],
  ["overdue", {}, "2027-01-11"],
  ["partial", { paidIdr: 1 }, "2027-01-11"],
  ["review", { id: "in-review" }, "2027-01-11"],
  ["paid", { id: "in-review", paidIdr: 50000 }, "2027-01-11"],
  ["voided", { isVoided: true }, "2027-01-11"],
])("a bill due on 10 January is %s with %j on %s", (expectedState, fields, today) => {
  expect(getBillState({ ...bills[0], ...fields }, { today, reviewBillIds: ["in-review"] })).toBe(
    expectedState,
  );
});

test("arrears exclude a bill that is not due yet", () => {
  expect(getArrears(account, "2027-02-05")).toEqual({ billCount: 1, amountIdr: 50000 });
});

test("a paused month is not offered for billing by hand", () => {
  const community = { issuedDuesPeriods: ["2027-01", "2027-02"], nextDuesPeriod: "2027-05" };

  expect(findUnbilledPeriod(account, community, "2027-03")).toBeUndefined();
});

test("a second proof addresses the bill that the first does not cover", () => {
  const proof = createPaymentProof(addProof(50000), { id: "second", amountIdr: 50000 });

  expect(proof.billIds).toEqual(["dues-2027-02_kenanga"]);
});

describe("a reminder on 5 February", () => {
  test.each([
    [true, "2027-02-04T23:59:00+07:00"],
    [false, "2027-02-05T00:01:00+07:00"],
  ])("is needed (%s) after one at %s", (expected, time) => {
    expect(needsReminder({ ...account, lastRemindedAt: new Date(time) }, "2027-02-05", "WIB")).toBe(
      expected,
    );
  });

  test("is not needed while a proof covers the arrears", () => {
    expect(needsReminder(addProof(50000), "2027-02-05", "WIB")).toBe(false);
  });
});

describe("a member's standing in March", () => {
  function listMarchStandings(member, issuedDuesPeriods = ["2027-01", "2027-02", "2027-03"]) {
    return listStandings(member, {
      community: { issuedDuesPeriods },
      currentPeriod: "2027-03",
      today: "2027-03-05",
    });
  }

  const paidAccount = addNextPayment(createTwoBillLedger(), 100000).account;

  test("is unbilled without any bill", () => {
    expect(listMarchStandings(createEmptyLedger().account, [])).toEqual(["unbilled"]);
  });

  test("is unbilled when March was issued without them", () => {
    expect(listMarchStandings(paidAccount)).toEqual(["unbilled"]);
  });

  test("is settled when their bills are paid and March has no dues", () => {
    expect(listMarchStandings(paidAccount, ["2027-01", "2027-02"])).toEqual(["settled"]);
  });

  test("shows an exemption beside arrears", () => {
    expect(listMarchStandings({ ...account, isExempt: true })).toEqual(["arrears", "exempt"]);
  });

  test("is rejected, not removed, for a declined applicant", () => {
    expect(listMarchStandings({ status: "removed", memberNumber: null })).toEqual(["rejected"]);
  });
});
