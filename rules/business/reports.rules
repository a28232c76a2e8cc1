match /summaries/{summaryId} {
  function canReadBranchSummary(summary) {
    return (summary.kind == 'statusCounts' && isOperatorOf(summary.branchId))
      || (summary.kind in ['day', 'receivables'] && isCashierOf(summary.branchId));
  }

  allow read: if isOwner() || canReadBranchSummary(resource.data);
}
