import { parseTypedOrderCode } from "../../../domain/scanner/typedOrderCode.js";
import { getErrorCode } from "../../support/errors.js";

test.each([
  ["TBT-0412", "TBT-0412"],
  ["tbt0412", "TBT-0412"],
  ["  Tbt - 412 ", "TBT-0412"],
  ["\u200Etbt–000412", "TBT-0412"],
  ["412", "TBT-0412"],
  ["#0412", "TBT-0412"],
  ["dpk 7", "DPK-0007"],
  ["tbt12345", "TBT-12345"],
])("parses %j as %s", (text, expectedCode) => {
  expect(parseTypedOrderCode(text, "TBT")).toBe(expectedCode);
});

test.each(["", "  ", "TBT", "412TBT", "TBT-04I2", "TBT/412"])("rejects %j", (text) => {
  expect(getErrorCode(() => parseTypedOrderCode(text, "TBT"))).toBe("scan/invalid-code");
});
