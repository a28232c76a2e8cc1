export const ROLE_STYLES = {
  cashier: { tone: "success", icon: "calculator-outline" },
  operator: { tone: "aqua", icon: "shirt-outline" },
  driver: { tone: "warning", icon: "bicycle-outline" },
  owner: { tone: "violet", icon: "key-outline" },
};

/** Returns the options of a RadioList for `roles`. */
export function listRoleOptions(t, roles = Object.keys(ROLE_STYLES)) {
  return roles.map((role) => ({
    ...ROLE_STYLES[role],
    value: role,
    label: t(`roles.${role}`),
    description: t(`staff.roleHints.${role}`),
  }));
}
