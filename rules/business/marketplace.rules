match /hiddenSellers/{sellerBusinessId} {
  allow read, delete: if isOwner();
  allow create, update: if isOwner()
    && isId(sellerBusinessId)
    && hasExactly(request.resource.data, ['sellerName', 'hiddenAt'])
    && isName(request.resource.data.sellerName)
    && request.resource.data.hiddenAt == request.time;
}

// Never updated or deleted, so a purchase enters the stock once. `logId` is the entry that added it.
match /stockedPurchases/{purchaseId} {
  function isValidStockedPurchase(record) {
    let purchase = get(/databases/$(database)/documents/purchases/$(purchaseId)).data;
    let logPath = /databases/$(database)/documents/businesses/$(businessId)/stockItems/$(record.itemId)/logs/$(record.logId);
    return hasExactly(record, ['itemId', 'logId'])
      && purchase.buyerBusinessId == businessId
      && purchase.status == 'paid'
      && existsAfter(logPath);
  }

  allow get: if isOwner();
  allow create: if isOwner() && isValidStockedPurchase(request.resource.data);
}
