export const scenarios = ["owner", "cashier", "operator", "driver"].map((role) => ({
  name: role,
  login: role,
  async run({ pressTab, capture }) {
    await pressTab("Menu");
    await capture(role);
  },
}));
