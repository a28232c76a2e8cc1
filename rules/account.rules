match /users/{userId} {
  allow get: if isUser(userId);
}
