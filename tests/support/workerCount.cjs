const { availableParallelism } = require("node:os");

// Tests often wait for the emulators, so even two cores run three Jest workers.
exports.WORKER_COUNT = Math.max(3, availableParallelism() - 1);
