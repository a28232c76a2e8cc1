match /auditEvents/{auditEventId} {
  allow read: if isOwner();
}
