export const ROLE_STYLES = {
  cashier: { tone: "success", icon: "calculator-outline" },
  operator: { tone: "aqua", icon: "shirt-outline" },
  driver: { tone: "warning", icon: "bicycle-outline" },
  owner: { tone: "violet", icon: "key-outline" },
};
