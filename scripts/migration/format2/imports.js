function addOpeningDebtFlag(order) {
  return { isOpeningDebt: false, ...order };
}

export const transforms = { "businesses/*/orders": [addOpeningDebtFlag] };
