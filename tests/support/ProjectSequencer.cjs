const Sequencer = require("@jest/test-sequencer").default;

// Screens run the most queries, which slow down as the emulator's documents accumulate. The domain's
// files are short, so all workers end together.
const PROJECT_ORDER = ["android", "ios", "functions", "firestore", "domain"];

function getProjectIndex({ context }) {
  return PROJECT_ORDER.indexOf(context.config.displayName.name);
}

/** Ignores the durations of earlier runs, so that the same files always form the same batches. */
module.exports = class ProjectSequencer extends Sequencer {
  sort(tests) {
    return tests.toSorted(
      (first, second) =>
        getProjectIndex(first) - getProjectIndex(second) || first.path.localeCompare(second.path),
    );
  }
};
