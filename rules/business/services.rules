match /services/{serviceId} {
  // `service` is a keyword of the rules language.
  function isValidService(offering) {
    return hasExactly(offering, ['businessId', 'name', 'unit', 'priceIdr', 'minimumQty',
        'turnaroundHours', 'requiresIroning', 'archived', 'createdAt'])
      && isId(serviceId)
      && offering.businessId == businessId
      && isName(offering.name)
      && offering.unit in ['kg', 'pcs', 'm2']
      && isRupiah(offering.priceIdr)
      && isQuantity(offering.minimumQty)
      && isIntegerBetween(offering.turnaroundHours, 0, 720)
      && offering.requiresIroning is bool
      && offering.archived is bool
      && hasValidCreatedAt(offering);
  }

  allow read: if isStaff();
  allow create, update: if isOwner() && isValidService(request.resource.data);
}
