match /branches/{branchId} {
  function hasValidBranchSettings(branch) {
    return isName(branch.name)
      && isText(branch.address, 500)
      && hasOptionalCoordinates(branch)
      && isIntegerBetween(branch.geofenceM, 20, 5000);
  }

  function isValidNewBranch(branch) {
    return hasExactly(branch, ['businessId', 'name', 'codePrefix', 'timeZone', 'address', 'lat', 'lng',
        'geofenceM', 'createdAt'])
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
    && changesOnly(['name', 'address', 'lat', 'lng', 'geofenceM'])
    && hasValidBranchSettings(request.resource.data);
}

// Create-only, which makes each codePrefix unique in the business.
match /codePrefixes/{codePrefix} {
  allow get: if isOwner();
  allow create: if isOwner()
    && hasExactly(request.resource.data, ['branchId'])
    && getCommitted('branches', request.resource.data.branchId).codePrefix == codePrefix;
}
