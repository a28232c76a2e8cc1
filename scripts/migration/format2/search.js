import {
  createCustomerSearchTokens,
  createOrderSearchTokens,
  createTextSearchTokens,
} from "../../../domain/search.js";

function indexCustomer(customer) {
  return {
    ...customer,
    searchTokens: customer.deleted ? [] : createCustomerSearchTokens(customer),
  };
}

function indexOrder(order) {
  const customer = { name: order.customerName, phone: order.customerPhone };
  return { ...order, searchTokens: createOrderSearchTokens(order.code, customer) };
}

function indexProduct(product) {
  return { ...product, searchTokens: createTextSearchTokens(product.title) };
}

export const transforms = {
  "businesses/*/customers": [indexCustomer],
  "businesses/*/orders": [indexOrder],
  products: [indexProduct],
};
