import { ALL_ROLES } from "../../domain/roles.js";
import CertificateScreen from "../../screens/training/certificate/CertificateScreen.js";
import OwnCertificateListScreen from "../../screens/training/certificate/OwnCertificateListScreen.js";
import OwnCertificateScreen from "../../screens/training/certificate/OwnCertificateScreen.js";
import CourseDetailScreen from "../../screens/training/CourseDetailScreen.js";
import CourseListScreen from "../../screens/training/CourseListScreen.js";
import CourseFormScreen from "../../screens/training/organizer/CourseFormScreen.js";
import CourseRosterScreen from "../../screens/training/organizer/CourseRosterScreen.js";

/** These routes need no business. */
export const ownCertificateRoutes = [
  { name: "OwnCertificateList", component: OwnCertificateListScreen, roles: ALL_ROLES },
  { name: "OwnCertificate", component: OwnCertificateScreen, roles: ALL_ROLES },
];

// The organizer role is independent of the staff role, and the server checks it.
export const trainingRoutes = [
  { name: "CourseList", component: CourseListScreen, roles: ALL_ROLES },
  { name: "CourseDetail", component: CourseDetailScreen, roles: ALL_ROLES },
  { name: "Certificate", component: CertificateScreen, roles: ALL_ROLES },
  ...ownCertificateRoutes,
  { name: "CourseForm", component: CourseFormScreen, roles: ALL_ROLES },
  { name: "CourseRoster", component: CourseRosterScreen, roles: ALL_ROLES },
];
