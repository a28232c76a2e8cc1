match /memberships/{communityId} {
  allow read: if isOwner();
}
