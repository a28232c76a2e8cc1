const grpc = require("@grpc/grpc-js");
const protoLoader = require("@grpc/proto-loader");
const { TestEnvironment } = require("jest-environment-node");

// Jest reports a worker that takes over 500 ms to exit. Once nothing is pending, this skips V8's
// teardown of a large heap. A leaked handle prevents the event, so Jest still reports that.
process.once("beforeExit", () => process.exit());

let packageDefinition;

function getPackageDefinition(json, options) {
  // protobufjs compares `longs` and `enums` with this realm's String, not the sandbox's.
  packageDefinition ??= protoLoader.fromJSON(json, { ...options, longs: String, enums: String });
  return packageDefinition;
}

// Jest evaluates every module again for each batch, and the client SDK compiles its protobuf
// definition again for each connection. The SDKs' transports hold no state of a test, so a worker
// loads them once, here. setUpEmulatorTests.js hands them to the SDKs.
const transportModules = {
  grpc,
  getGax: () => require("google-gax"),
  protoLoader: { fromJSON: getPackageDefinition },
};

async function selectTriggerlessProject(batchIndex) {
  const { TRIGGERLESS_PROJECT_IDS } = await import("../../dev/emulatorConfig.js");
  return TRIGGERLESS_PROJECT_IDS[batchIndex % TRIGGERLESS_PROJECT_IDS.length];
}

/** With the environment option `isTriggerless`, a batch runs in a project without triggers. */
module.exports = class EmulatorEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.options = config.projectConfig.testEnvironmentOptions;
    this.global.transportModules = transportModules;
  }

  async setup() {
    await super.setup();
    const { isTriggerless, batchIndex } = this.options;
    if (isTriggerless) {
      this.global.process.env.GCLOUD_PROJECT = await selectTriggerlessProject(batchIndex);
    }
  }
};
