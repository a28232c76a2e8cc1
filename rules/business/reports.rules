match /summaries/{summaryId} {
  function isBranchReader(summary) {
    return summary.kind == 'statusCounts'
      ? isOperatorOf(summary.branchId)
      : summary.kind in ['day', 'receivables'] && isCashierOf(summary.branchId);
  }

  allow read: if isOwner() || isBranchReader(resource.data);
}

match /auditEvents/{auditEventId} {
  allow read: if isOwner();
}
