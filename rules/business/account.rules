allow get: if isStaff();
allow update: if isOwner()
  && changesOnly(['name', 'city', 'pointsPerIdr'])
  && isName(request.resource.data.name)
  && isName(request.resource.data.city)
  && request.resource.data.pointsPerIdr is number
  && request.resource.data.pointsPerIdr >= 0
  && request.resource.data.pointsPerIdr <= 1;

match /staff/{staffId} {
  // Inactive staff read only their own record, which tells the app that access has ended.
  allow get: if isUser(staffId);
  allow read: if isStaff();
}

match /pendingInvites/{code} {
  allow read: if isOwner();
}
