allow get: if isStaff();
allow update: if isOwner()
  && changesOnly(['name', 'city', 'pointsPerIdr'])
  && isName(request.resource.data.name)
  && isName(request.resource.data.city)
  && request.resource.data.pointsPerIdr is number
  && request.resource.data.pointsPerIdr >= 0
  && request.resource.data.pointsPerIdr <= 1;
