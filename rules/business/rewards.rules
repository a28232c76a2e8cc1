match /rewards/{rewardId} {
  allow read: if isStaff();
}
