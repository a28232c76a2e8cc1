function isBuyerOrSeller(record) {
  let businessId = getUserBusinessId();
  return hasRoleIn(businessId, ['owner'])
    && (record.buyerBusinessId == businessId || record.sellerBusinessId == businessId);
}

match /products/{productId} {
  allow read: if isStaffOfAnyBusiness();

  match /{kind}/{photoId} {
    allow get: if kind in ['photos', 'thumbnails'] && isStaffOfAnyBusiness();
  }
}

match /checkouts/{checkoutId} {
  allow read: if isBuyerOrSeller(resource.data);
}

match /purchases/{purchaseId} {
  allow read: if isBuyerOrSeller(resource.data);
}
