// No role sees more than four entries of a section, which fill one row.
export const MENU_SECTIONS = [
  {
    name: "finance",
    tone: "success",
    entries: [
      { routeName: "CashSession", icon: "calculator-outline" },
      { routeName: "ReceivableList", icon: "wallet-outline" },
      { routeName: "ExpenseList", icon: "cash-outline" },
      { routeName: "Reports", icon: "bar-chart-outline" },
    ],
  },
  {
    name: "customers",
    tone: "primary",
    entries: [
      { routeName: "CustomerList", icon: "person-outline" },
      { routeName: "Prepaid", icon: "ticket-outline" },
      { routeName: "Loyalty", icon: "gift-outline" },
      { routeName: "ComplaintList", icon: "chatbox-ellipses-outline" },
    ],
  },
  {
    name: "operations",
    tone: "aqua",
    entries: [
      { routeName: "DeliveryList", icon: "bicycle-outline" },
      { routeName: "ServiceList", icon: "pricetags-outline" },
      { routeName: "TransferList", icon: "swap-horizontal-outline" },
      { routeName: "Equipment", icon: "cube-outline" },
    ],
  },
  {
    name: "team",
    tone: "warning",
    entries: [
      { routeName: "StaffList", icon: "id-card-outline" },
      { routeName: "Attendance", icon: "finger-print-outline" },
      { routeName: "PayslipList", icon: "people-outline" },
      { routeName: "OwnWages", icon: "receipt-outline" },
      { routeName: "CourseList", icon: "school-outline" },
    ],
  },
  {
    name: "business",
    tone: "violet",
    entries: [
      { routeName: "BranchList", icon: "storefront-outline" },
      { routeName: "Marketplace", icon: "cart-outline" },
      { routeName: "Import", icon: "cloud-upload-outline" },
    ],
  },
];
