import { matchesConfirmation, registrationSchema } from "../../../domain/account/account.js";
import { parseInput } from "../../../domain/fieldSchemas.js";
import { inviteRedemptionSchema } from "../../../domain/staff/staff.js";
import { getErrorCode } from "../../support/errors.js";

test("registration normalizes the email and keeps the password as typed", () => {
  const input = { email: " Sari@Example.com ", password: " Rahasia 1" };

  expect(parseInput(registrationSchema, input)).toEqual({
    email: "sari@example.com",
    password: " Rahasia 1",
  });
});

test("registration refuses a 7-character password", () => {
  expect(
    getErrorCode(() =>
      parseInput(registrationSchema, { email: "sari@example.com", password: "1234567" }),
    ),
  ).toBe("auth/weak-password");
});

test.each(["ABCD-2345", " abcd2345 ", "abcd 2345"])("accepts the invite code %j", (code) => {
  expect(parseInput(inviteRedemptionSchema, { code, name: "Sari" }).code).toBe("ABCD2345");
});

test("takes the invite code from a pasted message", () => {
  const code = "Anda diundang ke CUCI-KUAT. Masukkan kode ini:\nABCD-2345\n\nBerlaku sekali.";

  expect(parseInput(inviteRedemptionSchema, { code, name: "Sari" }).code).toBe("ABCD2345");
});

test("refuses an invite code with a missing character", () => {
  expect(
    getErrorCode(() => parseInput(inviteRedemptionSchema, { code: "ABCD-234", name: "Sari" })),
  ).toBe("invite/invalid-length");
});

test.each([
  [" mom’s  laundry ", true],
  ["Mom's", false],
  ["", false],
])("the confirmation %j matches Mom's Laundry: %s", (typedText, expected) => {
  expect(matchesConfirmation(typedText, "Mom's Laundry")).toBe(expected);
});
