import { createLineDraft } from "../../../domain/orders/lineDraft.js";
import { newOrderFormSchema } from "../../../domain/orders/orderFormSchemas.js";
import { toDeductionsInput, toLineInput } from "../../../domain/orders/orderInputSchemas.js";
import { listValidPackages } from "../../../domain/prepaid/balances.js";
import { findLastFragrance } from "../../../domain/services/fragrances.js";
import { getServerTime } from "../../../utils/serverTime.js";

/** Prefers a service that a package covers, and among several the customer's last one. */
function findUsualService(customer, services) {
  const coveredIds = listValidPackages(customer, getServerTime()).flatMap(
    ({ serviceIds }) => serviceIds,
  );
  const coveredServices = services.filter(({ id }) => coveredIds.includes(id));
  const isLastService = ({ id }) => id === customer.lastServiceId;
  return coveredServices.find(isLastService) ?? coveredServices[0] ?? services.find(isLastService);
}

/** A returning customer starts with their usual service and last fragrance. */
export function createDefaultValues(customer, services, fragrances) {
  const service = findUsualService(customer, services);
  return {
    lines: service ? [{ ...createLineDraft(service), autoFocus: true, isSuggested: true }] : [],
    pieceCount: "",
    fragrance: findLastFragrance(customer, fragrances),
  };
}

function toOptionsInput({ photos, deliveryRequest, reward, dueAt, ...details }) {
  return {
    ...details,
    ...toDeductionsInput({ ...details, reward }),
    dueAt: dueAt?.toISOString() ?? null,
  };
}

/** Returns the input that createOrder and weighOrder share. The last argument is CheckoutFooter's. */
export function toSaleInput(values, options, { lines, ...payment }) {
  const { pieceCount, fragrance } = newOrderFormSchema.parse(values);
  return {
    ...toOptionsInput(options),
    ...payment,
    pieceCount,
    fragrance,
    lines: lines.map(toLineInput),
  };
}

export function toUnweighedInput({ lines, pieceCount, fragrance }, options) {
  return {
    ...toOptionsInput(options),
    pieceCount,
    fragrance,
    isUnweighed: true,
    requestedServiceIds: lines.map(({ terms }) => terms.serviceId),
    lines: [],
    expectedTotalIdr: 0,
    tenders: [],
  };
}
