export const scenarios = [
  {
    name: "states",
    async run({ pauseFirestore, signIn, capture, setOnline }) {
      await pauseFirestore();
      await signIn("owner");
      await capture("loading", { isLoading: true });
      await setOnline(false);
      await capture("error");
    },
  },
];
