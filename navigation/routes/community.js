import { OWNER_ROLES } from "../../domain/roles.js";
import { useCommunityBadgeCount } from "../../hooks/community/useCommunityBadgeCount.js";
import { withCommunity } from "../../screens/community/withCommunity.js";

function createGuardedRoute(name, audience, getScreen) {
  // The navigator calls `getComponent` on each render, and remounts a component that differs.
  let component;
  return {
    name,
    getComponent: () => (component ??= withCommunity(getScreen(), audience)),
    roles: OWNER_ROLES,
  };
}

export const communityRoutes = [
  {
    name: "Community",
    getComponent: () => require("../../screens/community/home/CommunityScreen.js").default,
    roles: OWNER_ROLES,
    useBadgeCount: useCommunityBadgeCount,
  },
  {
    name: "CommunityCreate",
    getComponent: () => require("../../screens/community/setup/CreateCommunityScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "CommunityJoin",
    getComponent: () => require("../../screens/community/setup/JoinScreen.js").default,
    roles: OWNER_ROLES,
  },

  createGuardedRoute(
    "CommunitySettings",
    "admitted",
    () => require("../../screens/community/setup/CommunitySettingsScreen.js").default,
  ),
  createGuardedRoute(
    "CommunityMember",
    "admitted",
    () => require("../../screens/community/members/MemberScreen.js").default,
  ),
  createGuardedRoute(
    "CommunityReceipt",
    "admitted",
    () => require("../../screens/community/payments/DuesReceiptScreen.js").default,
  ),
  createGuardedRoute(
    "CommunityProof",
    "admitted",
    () => require("../../screens/community/proofs/ProofScreen.js").default,
  ),
  createGuardedRoute(
    "CommunityProofForm",
    "admitted",
    () => require("../../screens/community/proofs/ProofFormScreen.js").default,
  ),

  createGuardedRoute(
    "CommunityDirectory",
    "active",
    () => require("../../screens/community/members/DirectoryScreen.js").default,
  ),
  createGuardedRoute(
    "CommunityAnnouncementList",
    "active",
    () => require("../../screens/community/announcements/AnnouncementListScreen.js").default,
  ),
  createGuardedRoute(
    "CommunityAnnouncement",
    "active",
    () => require("../../screens/community/announcements/AnnouncementScreen.js").default,
  ),
  createGuardedRoute(
    "CommunityCashBook",
    "active",
    () => require("../../screens/community/cashBook/CashBookScreen.js").default,
  ),

  createGuardedRoute(
    "CommunityEdit",
    "admin",
    () => require("../../screens/community/setup/EditCommunityScreen.js").default,
  ),
  createGuardedRoute(
    "CommunityAnnouncementForm",
    "admin",
    () => require("../../screens/community/announcements/AnnouncementFormScreen.js").default,
  ),
  createGuardedRoute(
    "CommunityYearlyStatement",
    "admin",
    () => require("../../screens/community/cashBook/YearlyStatementScreen.js").default,
  ),
  createGuardedRoute(
    "CommunityInvite",
    "admin",
    () => require("../../screens/community/setup/InviteScreen.js").default,
  ),
  createGuardedRoute(
    "CommunityPersonalCode",
    "admin",
    () => require("../../screens/community/setup/PersonalCodeScreen.js").default,
  ),
  createGuardedRoute(
    "CommunityMemberList",
    "admin",
    () => require("../../screens/community/members/MemberListScreen.js").default,
  ),
  createGuardedRoute(
    "CommunityBilling",
    "admin",
    () => require("../../screens/community/billing/BillingScreen.js").default,
  ),
  createGuardedRoute(
    "CommunityBillingRun",
    "admin",
    () => require("../../screens/community/billing/BillingRunScreen.js").default,
  ),
  createGuardedRoute(
    "CommunityDuesPlan",
    "admin",
    () => require("../../screens/community/billing/DuesPlanScreen.js").default,
  ),
  createGuardedRoute(
    "CommunityBillForm",
    "admin",
    () => require("../../screens/community/billing/OneOffBillScreen.js").default,
  ),
  createGuardedRoute(
    "CommunityMatrix",
    "admin",
    () => require("../../screens/community/matrix/MatrixScreen.js").default,
  ),
  createGuardedRoute(
    "CommunityPaymentForm",
    "admin",
    () => require("../../screens/community/payments/DuesPaymentScreen.js").default,
  ),
  createGuardedRoute(
    "CommunityPaymentList",
    "admin",
    () => require("../../screens/community/payments/DuesPaymentListScreen.js").default,
  ),
  createGuardedRoute(
    "CommunityProofQueue",
    "admin",
    () => require("../../screens/community/proofs/ProofQueueScreen.js").default,
  ),
  createGuardedRoute(
    "CommunityReminders",
    "admin",
    () => require("../../screens/community/reminders/ReminderScreen.js").default,
  ),
  createGuardedRoute(
    "CommunityReminderTemplate",
    "admin",
    () => require("../../screens/community/reminders/ReminderTemplateScreen.js").default,
  ),
  createGuardedRoute(
    "CommunityCashEntryForm",
    "admin",
    () => require("../../screens/community/cashBook/CashEntryFormScreen.js").default,
  ),
];
