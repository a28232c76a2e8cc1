match /enrollments/{enrollmentId} {
  allow read: if isOwner() || (isStaff() && resource.data.staffId == request.auth.uid);
}
