import { DomainError } from "../../../domain/DomainError.js";
import { assertExpectedRecord, expectedRecordShape } from "../../../domain/expectedRecord.js";
import { checkoutIdSchema } from "../../../domain/marketplace/checkout.js";
import {
  assertPaid,
  BLANK_SHIPMENT,
  shipmentSchema,
} from "../../../domain/marketplace/fulfillment.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { updateOwnCheckout } from "./checkouts.js";

/** Records or corrects a sale's shipment. A null `shipment` takes it back. */
export const setCheckoutShipment = defineOperation(
  {
    schema: checkoutIdSchema.extend({
      shipment: shipmentSchema.nullable(),
      ...expectedRecordShape,
    }),
    roles: OWNER_ROLES,
  },
  ({ checkoutId, shipment, expectedRecord }, { staff }) =>
    updateOwnCheckout(checkoutId, "sellerBusinessId", staff, (checkout) => {
      assertPaid(checkout);
      if (checkout.receivedAt) {
        throw new DomainError("checkout/already-received", `checkout ${checkoutId} has receivedAt`);
      }
      assertExpectedRecord(
        checkout.shipment ?? BLANK_SHIPMENT,
        expectedRecord,
        shipment ?? BLANK_SHIPMENT,
      );
      const shippedAt = checkout.shipment?.shippedAt ?? new Date();
      return { shipment: shipment && { ...shipment, shippedAt } };
    }),
);
