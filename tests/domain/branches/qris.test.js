import { DEMO_QRIS } from "../../../dev/demoData/catalog.js";
import { parseQris } from "../../../domain/branches/qris.js";

test("a static code gives its merchant's name", () => {
  expect(parseQris(DEMO_QRIS)).toEqual({ merchantName: "LAUNDRY CONTOH" });
});

test.each([
  ["an order's code", "lipat://orders/abc", "branch/invalid-qris"],
  ["a code with a wrong checksum", DEMO_QRIS.replace("CONTOH", "CONTAH"), "branch/invalid-qris"],
  [
    "a dynamic code",
    DEMO_QRIS.replace("010211", "010212").replace("547A", "F678"),
    "branch/dynamic-qris",
  ],
])("%s is rejected", (_, payload, code) => {
  expect(() => parseQris(payload)).toThrow(expect.objectContaining({ code }));
});
