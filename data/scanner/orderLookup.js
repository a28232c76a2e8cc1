import { getDocFromServer, getDocsFromServer, limit, query, where } from "firebase/firestore";
import { DomainError } from "../../domain/DomainError.js";
import { parseOrderLink } from "../../domain/orders/orderCode.js";
import { toRecord } from "../../domain/record.js";
import { parseTypedOrderCode } from "../../domain/scanner/typedOrderCode.js";
import { getOrderReference } from "../orders/queries.js";
import { getBusinessCollection } from "../references.js";

export async function findScannedOrder(client, text) {
  const orderId = parseOrderLink(text);
  if (!orderId) throw new DomainError("scan/foreign-code", `text "${text}" is not an order link`);
  const order = toRecord(await getDocFromServer(getOrderReference(client, orderId)));
  if (!order) {
    throw new DomainError(
      "scan/other-business",
      `orderId ${orderId} is not in business ${client.businessId}`,
    );
  }
  return order;
}

/** A number alone takes the prefix of `activeBranch`. */
export async function findTypedOrder(client, text, { activeBranch, branches }) {
  const code = parseTypedOrderCode(text, activeBranch.codePrefix);
  const [codePrefix] = code.split("-");
  if (!branches.some((branch) => branch.codePrefix === codePrefix)) {
    throw new DomainError("scan/unknown-prefix", `no branch has codePrefix ${codePrefix}`, {
      codePrefix,
    });
  }
  const { docs } = await getDocsFromServer(
    query(getBusinessCollection(client, "orders"), where("code", "==", code), limit(1)),
  );
  if (docs.length === 0) {
    throw new DomainError("scan/unknown-code", `no order has code ${code}`, { code });
  }
  return toRecord(docs[0]);
}
