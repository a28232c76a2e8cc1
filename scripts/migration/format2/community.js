function removeChosenMemberIds({ chosenMemberIds, ...billingRun }) {
  return billingRun;
}

export const transforms = {
  "communities/*/billingRuns": [removeChosenMemberIds],
};
