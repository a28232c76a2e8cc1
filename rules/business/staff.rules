match /staff/{staffId} {
  // Inactive staff read only their own record, which tells the app that access has ended.
  allow get: if isUser(staffId);
  allow read: if isStaff();
}

match /pendingInvites/{code} {
  allow read: if isOwner();
}
