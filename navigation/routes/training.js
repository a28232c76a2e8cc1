import { ALL_ROLES } from "../../domain/roles.js";

/** These routes need no business. */
export const ownCertificateRoutes = [
  {
    name: "OwnCertificateList",
    getComponent: () =>
      require("../../screens/training/certificate/OwnCertificateListScreen.js").default,
    roles: ALL_ROLES,
  },
  {
    name: "OwnCertificate",
    getComponent: () =>
      require("../../screens/training/certificate/OwnCertificateScreen.js").default,
    roles: ALL_ROLES,
  },
];

// The organizer role is independent of the staff role, and the server checks it.
export const trainingRoutes = [
  {
    name: "CourseList",
    getComponent: () => require("../../screens/training/CourseListScreen.js").default,
    roles: ALL_ROLES,
  },
  {
    name: "CourseDetail",
    getComponent: () => require("../../screens/training/CourseDetailScreen.js").default,
    roles: ALL_ROLES,
  },
  {
    name: "Certificate",
    getComponent: () => require("../../screens/training/certificate/CertificateScreen.js").default,
    roles: ALL_ROLES,
  },
  ...ownCertificateRoutes,
  {
    name: "CourseForm",
    getComponent: () => require("../../screens/training/organizer/CourseFormScreen.js").default,
    roles: ALL_ROLES,
  },
  {
    name: "CourseRoster",
    getComponent: () => require("../../screens/training/organizer/CourseRosterScreen.js").default,
    roles: ALL_ROLES,
  },
  {
    name: "RosterCertificate",
    getComponent: () =>
      require("../../screens/training/organizer/RosterCertificateScreen.js").default,
    roles: ALL_ROLES,
  },
];
