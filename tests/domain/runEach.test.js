import { runEach } from "../../functions/src/shared/runEach.js";

test("a failed run is thrown after the later keys have run", async () => {
  const run = jest.fn().mockRejectedValueOnce(new Error("unavailable"));

  await expect(runEach(["first", "second"], run)).rejects.toMatchObject({
    errors: [{ message: 'the run of key "first" failed' }],
  });

  expect(run.mock.calls).toEqual([["first"], ["second"]]);
});
