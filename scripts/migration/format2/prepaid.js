function addPrepaidFlag(business) {
  return { hasPrepaid: false, ...business };
}

function addPrepaid(record) {
  return { prepaid: null, ...record };
}

function addPackageUses(order) {
  return { ...order, lines: order.lines.map((line) => ({ packageUses: [], ...line })) };
}

export const transforms = {
  businesses: [addPrepaidFlag],
  "businesses/*/customers": [addPrepaid],
  "businesses/*/orders": [addPrepaid, addPackageUses],
};
