export const scenarios = [
  {
    name: "sign-in",
    async run({ press, capture }) {
      await press("Masuk");
      await capture("sign-in-invalid");
    },
  },
];
