import { OWNER_ROLES } from "../../domain/roles.js";
import { useCommunityBadgeCount } from "../../hooks/community/useCommunityBadgeCount.js";
import AnnouncementFormScreen from "../../screens/community/announcements/AnnouncementFormScreen.js";
import AnnouncementListScreen from "../../screens/community/announcements/AnnouncementListScreen.js";
import AnnouncementScreen from "../../screens/community/announcements/AnnouncementScreen.js";
import BillingRunScreen from "../../screens/community/billing/BillingRunScreen.js";
import BillingScreen from "../../screens/community/billing/BillingScreen.js";
import DuesPlanScreen from "../../screens/community/billing/DuesPlanScreen.js";
import OneOffBillScreen from "../../screens/community/billing/OneOffBillScreen.js";
import CashBookScreen from "../../screens/community/cashBook/CashBookScreen.js";
import CashEntryFormScreen from "../../screens/community/cashBook/CashEntryFormScreen.js";
import YearlyStatementScreen from "../../screens/community/cashBook/YearlyStatementScreen.js";
import CommunityScreen from "../../screens/community/home/CommunityScreen.js";
import MatrixScreen from "../../screens/community/matrix/MatrixScreen.js";
import DirectoryScreen from "../../screens/community/members/DirectoryScreen.js";
import MemberListScreen from "../../screens/community/members/MemberListScreen.js";
import MemberScreen from "../../screens/community/members/MemberScreen.js";
import DuesPaymentListScreen from "../../screens/community/payments/DuesPaymentListScreen.js";
import DuesPaymentScreen from "../../screens/community/payments/DuesPaymentScreen.js";
import DuesReceiptScreen from "../../screens/community/payments/DuesReceiptScreen.js";
import ProofFormScreen from "../../screens/community/proofs/ProofFormScreen.js";
import ProofQueueScreen from "../../screens/community/proofs/ProofQueueScreen.js";
import ProofScreen from "../../screens/community/proofs/ProofScreen.js";
import ReminderScreen from "../../screens/community/reminders/ReminderScreen.js";
import ReminderTemplateScreen from "../../screens/community/reminders/ReminderTemplateScreen.js";
import CommunitySettingsScreen from "../../screens/community/setup/CommunitySettingsScreen.js";
import CreateCommunityScreen from "../../screens/community/setup/CreateCommunityScreen.js";
import EditCommunityScreen from "../../screens/community/setup/EditCommunityScreen.js";
import InviteScreen from "../../screens/community/setup/InviteScreen.js";
import JoinScreen from "../../screens/community/setup/JoinScreen.js";
import PersonalCodeScreen from "../../screens/community/setup/PersonalCodeScreen.js";
import { withCommunity } from "../../screens/community/withCommunity.js";

const SCREENS = {
  CommunityCreate: CreateCommunityScreen,
  CommunityJoin: JoinScreen,

  CommunitySettings: withCommunity(CommunitySettingsScreen, "admitted"),
  CommunityMember: withCommunity(MemberScreen, "admitted"),
  CommunityReceipt: withCommunity(DuesReceiptScreen, "admitted"),
  CommunityProof: withCommunity(ProofScreen, "admitted"),
  CommunityProofForm: withCommunity(ProofFormScreen, "admitted"),

  CommunityDirectory: withCommunity(DirectoryScreen, "active"),
  CommunityAnnouncementList: withCommunity(AnnouncementListScreen, "active"),
  CommunityAnnouncement: withCommunity(AnnouncementScreen, "active"),
  CommunityCashBook: withCommunity(CashBookScreen, "active"),

  CommunityEdit: withCommunity(EditCommunityScreen, "admin"),
  CommunityAnnouncementForm: withCommunity(AnnouncementFormScreen, "admin"),
  CommunityYearlyStatement: withCommunity(YearlyStatementScreen, "admin"),
  CommunityInvite: withCommunity(InviteScreen, "admin"),
  CommunityPersonalCode: withCommunity(PersonalCodeScreen, "admin"),
  CommunityMemberList: withCommunity(MemberListScreen, "admin"),
  CommunityBilling: withCommunity(BillingScreen, "admin"),
  CommunityBillingRun: withCommunity(BillingRunScreen, "admin"),
  CommunityDuesPlan: withCommunity(DuesPlanScreen, "admin"),
  CommunityBillForm: withCommunity(OneOffBillScreen, "admin"),
  CommunityMatrix: withCommunity(MatrixScreen, "admin"),
  CommunityPaymentForm: withCommunity(DuesPaymentScreen, "admin"),
  CommunityPaymentList: withCommunity(DuesPaymentListScreen, "admin"),
  CommunityProofQueue: withCommunity(ProofQueueScreen, "admin"),
  CommunityReminders: withCommunity(ReminderScreen, "admin"),
  CommunityReminderTemplate: withCommunity(ReminderTemplateScreen, "admin"),
  CommunityCashEntryForm: withCommunity(CashEntryFormScreen, "admin"),
};

export const communityRoutes = [
  {
    name: "Community",
    component: CommunityScreen,
    roles: OWNER_ROLES,
    useBadgeCount: useCommunityBadgeCount,
  },
  ...Object.entries(SCREENS).map(([name, component]) => ({ name, component, roles: OWNER_ROLES })),
];
