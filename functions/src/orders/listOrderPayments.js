/** Returns the payments of `order` up to the revision that was read. */
export function listOrderPayments(list, { id, revision }) {
  return list("payments", (collection) =>
    collection.where("orderId", "==", id).where("orderRevision", "<=", revision),
  );
}
