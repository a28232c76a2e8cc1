match /rewards/{rewardId} {
  function isValidReward(reward) {
    return hasExactly(reward, ['businessId', 'name', 'costPoints', 'discountIdr', 'createdAt'])
      && isId(rewardId)
      && reward.businessId == businessId
      && isName(reward.name)
      && isIntegerBetween(reward.costPoints, 1, 10000000)
      && isRupiah(reward.discountIdr)
      && hasValidCreatedAt(reward);
  }

  allow read: if isStaff();
  allow create, update: if isOwner() && isValidReward(request.resource.data);
  allow delete: if isOwner();
}
