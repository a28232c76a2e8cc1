// Only the server writes an import, and no client reads its chunks.
match /imports/{importId} {
  allow read: if isOwner();
}
