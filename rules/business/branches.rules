match /branches/{branchId} {
  function isOpeningHours(hours) {
    return hasExactly(hours, ['opensAt', 'closesAt', 'closedWeekdays'])
      && hours.opensAt.matches('[0-2][0-9]:[0-5][0-9]')
      && hours.closesAt.matches('[0-2][0-9]:[0-5][0-9]')
      && hours.closedWeekdays is list
      && hours.closedWeekdays.hasOnly([0, 1, 2, 3, 4, 5, 6])
      && hours.closedWeekdays.size() < 7;
  }

  function hasValidBranchSettings(branch) {
    return isName(branch.name)
      && isText(branch.address, 500)
      && (branch.phone == null || branch.phone.matches('[+][0-9]{7,15}'))
      && (branch.openingHours == null || isOpeningHours(branch.openingHours))
      && (branch.qris == null || isText(branch.qris, 512))
      && hasOptionalCoordinates(branch)
      && isIntegerBetween(branch.geofenceM, 20, 5000);
  }

  function isValidNewBranch(branch) {
    return hasExactly(branch, ['businessId', 'name', 'codePrefix', 'timeZone', 'address', 'lat', 'lng',
        'geofenceM', 'phone', 'openingHours', 'qris', 'createdAt'])
      // The id becomes a field-path segment, as in a customer's branchBalancesIdr.
      && branchId.matches('[A-Za-z0-9]{1,40}')
      && branch.businessId == businessId
      && branch.timeZone in ['WIB', 'WITA', 'WIT']
      && branch.codePrefix.matches('[A-Z]{2,4}')
      && getCommitted('codePrefixes', branch.codePrefix).branchId == branchId
      && branch.createdAt == request.time;
  }

  allow read: if isStaff();
  allow create: if isOwner()
    && isValidNewBranch(request.resource.data)
    && hasValidBranchSettings(request.resource.data);
  // Order codes depend on codePrefix and summaries on timeZone, so neither changes.
  allow update: if isOwner()
    && changesOnly(['name', 'address', 'lat', 'lng', 'geofenceM', 'phone', 'openingHours', 'qris'])
    && hasValidBranchSettings(request.resource.data);
}

// Create-only, which makes each codePrefix unique in the business.
match /codePrefixes/{codePrefix} {
  allow get: if isOwner();
  allow create: if isOwner()
    && hasExactly(request.resource.data, ['branchId'])
    && getCommitted('branches', request.resource.data.branchId).codePrefix == codePrefix;
}
