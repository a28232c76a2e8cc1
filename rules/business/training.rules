match /enrollments/{enrollmentId} {
  allow read: if isOwner() || (isStaff() && isUser(resource.data.staffId));
}
