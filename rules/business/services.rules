match /services/{serviceId} {
  function isValidService(offering) {
    return hasExactly(offering, ['businessId', 'name', 'unit', 'priceIdr', 'minimumQty',
        'turnaroundHours', 'requiresIroning', 'archived', 'createdAt'])
      && offering.businessId == businessId
      && isName(offering.name)
      && offering.unit in ['kg', 'pcs', 'm2']
      && isRupiah(offering.priceIdr)
      && offering.minimumQty is number && offering.minimumQty >= 0 && offering.minimumQty < 10000
      && offering.turnaroundHours is int && offering.turnaroundHours >= 0 && offering.turnaroundHours <= 720
      && offering.requiresIroning is bool
      && offering.archived is bool
      && offering.createdAt == (resource == null ? request.time : resource.data.createdAt);
  }

  allow read: if isStaff();
  allow create, update: if isOwner() && isValidService(request.resource.data);
}
