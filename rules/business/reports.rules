match /summaries/{summaryId} {
  function canReadBranchSummary(summary) {
    return (summary.kind == 'statusCounts' && isOperatorOf(summary.branchId))
      || (summary.kind in ['day', 'receivables'] && isCashierOf(summary.branchId));
  }

  function isOwnWork(summary) {
    return summary.kind == 'workDay' && isUser(summary.staffId) && isStaff();
  }

  allow read: if isOwner() || canReadBranchSummary(resource.data) || isOwnWork(resource.data);
}
