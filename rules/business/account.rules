function isValidBusinessProfile(business) {
  return isName(business.name)
    && isName(business.city)
    && isNumberBetween(business.pointsPerIdr, 0, 1);
}

allow get: if isStaff();
allow update: if isOwner()
  && changesOnly(['name', 'city', 'pointsPerIdr'])
  && isValidBusinessProfile(request.resource.data);
