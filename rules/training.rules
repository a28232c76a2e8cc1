match /courses/{courseId} {
  allow read: if isStaffOfAnyBusiness();
}

match /organizers/{userId} {
  allow get: if isUser(userId);
}
