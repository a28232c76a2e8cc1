import { COMMUNITY_PROFILE } from "../../../dev/demoData/CommunityBuilder.js";
import {
  communitySchema,
  duesPlanSchema,
  joinCodeSchema,
} from "../../../domain/community/schemas.js";
import { parseInput } from "../../../domain/fieldSchemas.js";
import { getErrorCode } from "../../support/errors.js";

test("a bank account number loses its separators and keeps its leading zeros", () => {
  const community = parseInput(communitySchema, {
    ...COMMUNITY_PROFILE,
    bankAccountNumber: " 0012-345.678 9",
  });

  expect(community.bankAccountNumber).toBe("00123456789");
});

test("a bank account without its holder is rejected", () => {
  expect(
    getErrorCode(() =>
      parseInput(communitySchema, { ...COMMUNITY_PROFILE, bankAccountHolder: " " }),
    ),
  ).toBe("community/bank-incomplete");
});

test.each(["0", "29", "1.5", "sepuluh"])("the due day %j is rejected", (dueDay) => {
  const plan = { amountIdr: "50.000", dueDay, firstPeriod: "2027-01" };

  expect(getErrorCode(() => parseInput(duesPlanSchema, plan))).toBe("community/due-day");
});

test("an order's QR code is not a join code", () => {
  expect(getErrorCode(() => parseInput(joinCodeSchema, { code: "lipat://orders/abc" }))).toBe(
    "community/code-malformed",
  );
});
