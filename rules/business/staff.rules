match /staff/{staffId} {
  // Inactive staff and ended sign-ins read only their own record, which tells the app the cause.
  allow get: if isUser(staffId);
  allow read: if isStaff();
}

match /pendingInvites/{code} {
  allow read: if isOwner();
}

match /sharedDevices/{deviceId} {
  allow read: if isOwner();
}
