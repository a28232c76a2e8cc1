function addKeyStatus(business) {
  return business.gateway ? { isGatewayKeyRejected: false, ...business } : business;
}

// Format 1 recorded no shipment, so its sales do not count in the seller's badge.
function addFulfillmentFields(checkout) {
  return {
    awaitsShipment: false,
    shipment: null,
    receivedAt: null,
    gatewayTransactionIds: [],
    ...checkout,
  };
}

export const transforms = { businesses: [addKeyStatus], checkouts: [addFulfillmentFields] };
