match /services/{serviceId} {
  // Rules have no loop, so the prices are checked as one joined text.
  function isBranchPriceMap(prices) {
    return prices is map
      && isTextList(prices.keys(), 100, 4000)
      && prices.values().join(',').matches('([0-9]{1,10}(,[0-9]{1,10}){0,99})?');
  }

  // `service` is a keyword of the rules language.
  function hasValidTerms(offering) {
    return offering.unit in ['kg', 'pcs', 'm2']
      && isRupiah(offering.priceIdr)
      && isBranchPriceMap(offering.branchPricesIdr)
      && isTextList(offering.excludedBranchIds, 100, 4000)
      && isQuantity(offering.minimumQty)
      && isIntegerBetween(offering.turnaroundHours, 0, 720)
      && offering.requiresWashing is bool
      && offering.requiresIroning is bool;
  }

  function hasValidListing(offering) {
    return isName(offering.name)
      && isId(offering.groupId)
      && isName(offering.groupName)
      && offering.speed in ['regular', 'express', 'rapid']
      && offering.category in ['weight', 'clothing', 'household', 'other']
      && isId(offering.illustration)
      && (offering.favoriteRank == null || isIntegerBetween(offering.favoriteRank, 0, 1000000))
      && offering.archived is bool;
  }

  function isValidService(offering) {
    return hasExactly(offering, ['businessId', 'name', 'groupId', 'groupName', 'speed', 'category',
        'illustration', 'favoriteRank', 'unit', 'priceIdr', 'branchPricesIdr', 'excludedBranchIds',
        'minimumQty', 'turnaroundHours', 'requiresWashing', 'requiresIroning', 'archived', 'createdAt'])
      && isId(serviceId)
      && offering.businessId == businessId
      && hasValidTerms(offering)
      && hasValidListing(offering)
      && hasValidCreatedAt(offering);
  }

  allow read: if isStaff();
  allow create, update: if isOwner() && isValidService(request.resource.data);
}
