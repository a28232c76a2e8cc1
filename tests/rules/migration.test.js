import { seedDocuments } from "../support/database.js";
import {
  ACTOR_NAMES,
  createActors,
  deleteAs,
  expectDenied,
  getAs,
  setAs,
} from "../support/rules.js";

describe("deployment/current", () => {
  const path = "deployment/current";
  let actors;

  beforeAll(async () => {
    ({ actors } = await createActors());
    await seedDocuments({ [path]: { minimumAppVersion: "2.0.0" } });
  });

  test.each(ACTOR_NAMES)("%s reads it", async (name) => {
    expect((await getAs(actors[name], path)).get("minimumAppVersion")).toBe("2.0.0");
  });

  test.each(ACTOR_NAMES)("%s cannot write it", async (name) => {
    await expectDenied(setAs(actors[name], path, { minimumAppVersion: "9.0.0" }));
    await expectDenied(deleteAs(actors[name], path));
  });
});
