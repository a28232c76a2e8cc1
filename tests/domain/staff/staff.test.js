import { parseInput } from "../../../domain/fieldSchemas.js";
import { getShortName, inviteRedemptionSchema } from "../../../domain/staff/staff.js";
import { getErrorCode } from "../../support/errors.js";

test.each(["ABCD-2345", " abcd2345 ", "abcd 2345"])("accepts the invite code %j", (code) => {
  expect(parseInput(inviteRedemptionSchema, { code, name: "Sari" }).code).toBe("ABCD2345");
});

test("takes the invite code from a pasted message", () => {
  const code = "Anda diundang ke CUCI-KUAT. Masukkan kode ini:\nABCD-2345\n\nBerlaku sekali.";

  expect(parseInput(inviteRedemptionSchema, { code, name: "Sari" }).code).toBe("ABCD2345");
});

test("rejects an invite code with a missing character", () => {
  expect(
    getErrorCode(() => parseInput(inviteRedemptionSchema, { code: "ABCD-234", name: "Sari" })),
  ).toBe("invite/invalid-length");
});

test("a short name keeps a title or initial, and namesakes keep their whole names", () => {
  const staffList = [
    "Joko Susilo",
    "Mbak Wati Ningsih",
    "M. Rizki Putra",
    "Sari Dewi",
    "sari Ayu",
  ].map((name) => ({ name }));

  expect(staffList.map((staff) => getShortName(staff, staffList))).toEqual([
    "Joko",
    "Mbak Wati",
    "M. Rizki",
    "Sari Dewi",
    "sari Ayu",
  ]);
});
