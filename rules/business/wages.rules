// Staff can read who worked on each order, so the rates would reveal a colleague's pay.
match /wageSettings/{settingId} {
  allow read: if isOwner();
}

match /wageAccounts/{staffId} {
  allow read: if isOwner();
}

match /payslips/{payslipId} {
  allow read: if isOwner() || (isStaff() && isUser(resource.data.staffId));
}
