import { DomainError } from "../DomainError.js";
import { formatOrderCode } from "../orders/orderCode.js";
import { normalizeCode } from "../text.js";

/** Returns `TBT-0412` for `tbt 412`. A number alone takes `defaultPrefix`. */
export function parseTypedOrderCode(text, defaultPrefix) {
  const match = /^#?([A-Z]*)0*(\d{1,9})$/.exec(normalizeCode(text));
  if (!match)
    throw new DomainError("scan/invalid-code", `text "${text}" is not an order code`, {
      example: formatOrderCode(defaultPrefix, 412),
    });
  const [, codePrefix, digits] = match;
  return formatOrderCode(codePrefix || defaultPrefix, Number(digits));
}
