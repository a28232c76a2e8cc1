const Sequencer = require("@jest/test-sequencer").default;

function filterByProject(tests, ...projectNames) {
  return tests.filter(({ context }) => projectNames.includes(context.config.displayName.name));
}

module.exports = class ProjectSequencer extends Sequencer {
  sort(unsortedTests) {
    const tests = super.sort(unsortedTests);
    const orderedTests = new Set([
      // Screens run the most queries, which slow down as the emulator's documents accumulate.
      ...filterByProject(tests, "android", "ios"),
      ...filterByProject(tests, "functions", "firestore"),
      // The rest are the domain's short files, so all workers end together.
      ...tests,
    ]);
    return [...orderedTests];
  }
};
