import { matchesConfirmation, registrationSchema } from "../../../domain/account/account.js";
import { parseInput } from "../../../domain/fieldSchemas.js";
import { getErrorCode } from "../../support/errors.js";

test("registration normalizes the email and keeps the password as typed", () => {
  const input = { email: " Sari@Example.com ", password: " Rahasia 1" };

  expect(parseInput(registrationSchema, input)).toEqual({
    email: "sari@example.com",
    password: " Rahasia 1",
  });
});

test("registration rejects a 7-character password", () => {
  expect(
    getErrorCode(() =>
      parseInput(registrationSchema, { email: "sari@example.com", password: "1234567" }),
    ),
  ).toBe("auth/weak-password");
});

test.each([
  [" mom’s  laundry ", true],
  ["Mom's", false],
  ["", false],
])("the confirmation %j matches Mom's Laundry: %s", (typedText, expected) => {
  expect(matchesConfirmation(typedText, "Mom's Laundry")).toBe(expected);
});
