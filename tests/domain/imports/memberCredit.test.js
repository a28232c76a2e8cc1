import { subtractStoredCredit } from "../../../domain/imports/memberCredit.js";
import {
  listMissingMonths,
  summarizeMemberHistory,
} from "../../../domain/imports/memberHistory.js";

const PERIOD = "2027-02";

/** Compares a file's February with a member whose February bill, if any, has `billPaidIdr`. */
function compareFile({ filePaidIdr, creditIdr = 0, billPaidIdr = null, entries = [] }) {
  const bill = { amountIdr: 50000, paidIdr: billPaidIdr, isVoided: false };
  const account = { creditIdr, duesByPeriod: billPaidIdr === null ? {} : { [PERIOD]: bill } };
  const history = [{ period: PERIOD, amountIdr: 50000, paidIdr: filePaidIdr }];
  return subtractStoredCredit(listMissingMonths(account, history), {
    account,
    entries,
    currentPeriod: "2027-01",
  });
}

describe("after a credit of 20000 counted towards a prepayment of 30000", () => {
  const { months, coveredIdrByPeriod } = compareFile({ filePaidIdr: 30000, creditIdr: 20000 });
  const entriesByAction = {
    skipped: [{ coveredIdrByPeriod }],
    added: [{ coveredIdrByPeriod, balances: months }],
  };

  test.each([
    ["skipped", "that bill", 30000, 20000],
    ["skipped", "another bill", 30000, 0],
    ["added", "that bill", 20000, 30000],
    ["added", "another bill", 20000, 10000],
  ])(
    "if it was %s and the credit paid %s, a file with 50000 offers %i",
    (action, _, expectedIdr, billPaidIdr) => {
      const result = compareFile({
        filePaidIdr: 50000,
        billPaidIdr,
        entries: entriesByAction[action],
      });

      expect(summarizeMemberHistory(result.months).paidIdr).toBe(expectedIdr);
    },
  );
});
