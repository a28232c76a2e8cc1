// Each lookup tries `findCachedOrder({ collectionPath, field, value })` before the server.
import { getDocFromServer, getDocsFromServer, limit, query, where } from "firebase/firestore";
import { DomainError } from "../../domain/DomainError.js";
import { parseOrderLink } from "../../domain/orders/orderCode.js";
import { toRecord } from "../../domain/record.js";
import { parseTypedOrderCode } from "../../domain/scanner/typedOrderCode.js";
import { getOrderReference } from "../orders/queries.js";
import { getBusinessCollection } from "../references.js";

export async function findScannedOrder(client, text, findCachedOrder) {
  const orderId = parseOrderLink(text);
  if (!orderId) throw new DomainError("scan/foreign-code", `text "${text}" is not an order link`);
  const reference = getOrderReference(client, orderId);
  const criteria = { collectionPath: reference.parent.path, field: "id", value: orderId };
  const order = (await findCachedOrder(criteria)) ?? toRecord(await getDocFromServer(reference));
  if (!order) {
    throw new DomainError(
      "scan/other-business",
      `orderId ${orderId} is not in business ${client.businessId}`,
    );
  }
  return order;
}

/** A number alone takes the prefix of `activeBranch`. */
export async function findTypedOrder(client, text, { activeBranch, branches }, findCachedOrder) {
  const code = parseTypedOrderCode(text, activeBranch.codePrefix);
  const [codePrefix] = code.split("-");
  if (!branches.some((branch) => branch.codePrefix === codePrefix)) {
    throw new DomainError("scan/unknown-prefix", `no branch has codePrefix ${codePrefix}`, {
      codePrefix,
    });
  }
  const orders = getBusinessCollection(client, "orders");
  const order = await findCachedOrder({ collectionPath: orders.path, field: "code", value: code });
  if (order) return order;
  const { docs } = await getDocsFromServer(query(orders, where("code", "==", code), limit(1)));
  if (docs.length === 0) {
    throw new DomainError("scan/unknown-code", `no order has code ${code}`, { code });
  }
  return toRecord(docs[0]);
}
