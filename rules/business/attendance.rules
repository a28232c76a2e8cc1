match /attendance/{attendanceId} {
  allow read: if isOwner() || (isStaff() && isUser(resource.data.staffId));
}
