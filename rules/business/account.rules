function isRounding(rounding) {
  return hasExactly(rounding, ['stepIdr', 'mode'])
    && rounding.stepIdr in [100, 500, 1000]
    && rounding.mode in ['down', 'nearest'];
}

function isValidBusinessProfile(business) {
  return isName(business.name)
    && isName(business.city)
    && isNumberBetween(business.pointsPerIdr, 0, 1)
    && (business.rounding == null || isRounding(business.rounding))
    && (business.maxDiscountPercent == null || isNumberBetween(business.maxDiscountPercent, 0, 100))
    && isTextList(business.fragrances, 30, 2400);
}

allow get: if isStaff();
allow update: if isOwner()
  && changesOnly(['name', 'city', 'pointsPerIdr', 'rounding', 'maxDiscountPercent', 'fragrances'])
  && isValidBusinessProfile(request.resource.data);
