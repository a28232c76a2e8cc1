import { rebuildSummaries } from "../../functions/src/summaries/rebuildSummaries.js";
import { BUSINESSES } from "./catalog.js";

export async function seedSummaries() {
  await rebuildSummaries(BUSINESSES[0].id);
}
