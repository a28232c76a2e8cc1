import { randomInt } from "node:crypto";
import { createWriteStream } from "node:fs";
import { copyFile, mkdtemp, readFile, rm, symlink, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { execa } from "execa";
import getPort, { portNumbers } from "get-port";
import { EMULATOR_PROJECT_ID, getFunctionsBaseUrl } from "../../dev/emulatorConfig.js";
import { importDirectory } from "./importDirectory.js";
import { resolveFromRoot } from "./paths.js";
import { buildFunctions, buildServer } from "./serverBuild.js";

const LOOPBACK_HOST = "127.0.0.1";
const EMULATOR_NAMES = ["auth", "firestore", "functions", "hub", "logging", "eventarc", "tasks"];
const FULL_ENTRY_PATH = "dev/functions.js";
const HTTP_ENTRY_PATH = "dev/httpFunctions.js";
const JVM_OPTIONS = [
  // With the defaults, the JIT compiler and the garbage collector take a third of Firestore's CPU time.
  "-XX:+UseSerialGC -XX:MaxInlineLevel=3 -XX:FreqInlineSize=60",
  // Each query scans the heap. The second option exists only on Linux.
  "-XX:+IgnoreUnrecognizedVMOptions -XX:+UseTransparentHugePages",
].join(" ");
const FUNCTIONS_SECRETS = { CREDENTIALS_KEY: "emulator-only-credentials-key" };

// An emulator binds its port many seconds after it is chosen. Until then any connection can take a
// port of the system's ephemeral range, which starts at 32768.
function findFreePort(preferredPort) {
  const ports = [...portNumbers(randomInt(20_000, 32_000), 32_767)];
  return getPort({ port: preferredPort ? [preferredPort, ...ports] : ports });
}

function formatDotenv(variables) {
  return Object.entries(variables)
    .map(([name, value]) => `${name}=${value}\n`)
    .join("");
}

/** Builds the server into `directory`, so that concurrent runs share no file. */
async function writeProject(directory, { bindHost, ports, functionsEnvironment, entryPath }) {
  const { functions } = JSON.parse(await readFile(resolveFromRoot("firebase.json"), "utf8"));
  const emulators = Object.fromEntries(
    EMULATOR_NAMES.map((name) => [name, { host: bindHost, port: ports[name] }]),
  );
  emulators.firestore.websocketPort = await findFreePort();
  const config = {
    firestore: { rules: "firestore.rules" },
    // `ignore` stops the file watcher from repeating the reload of `enableTriggers`.
    functions: { source: "functions", runtime: functions.runtime, ignore: ["dist"] },
    emulators: { ...emulators, ui: { enabled: false }, singleProjectMode: false },
  };

  await buildServer(directory, entryPath);
  await writeFile(path.join(directory, "firebase.json"), JSON.stringify(config));
  await writeFile(path.join(directory, "functions/.env.local"), formatDotenv(functionsEnvironment));
  await writeFile(path.join(directory, "functions/.secret.local"), formatDotenv(FUNCTIONS_SECRETS));
  await copyFile(
    resolveFromRoot("functions/package.json"),
    path.join(directory, "functions/package.json"),
  );
  await symlink(
    resolveFromRoot("node_modules"),
    path.join(directory, "functions/node_modules"),
    "junction",
  );
}

function spawnFirebase(directory, { emulatorNames, maxConcurrentCalls }) {
  return execa(
    "firebase",
    ["emulators:start", "--project", EMULATOR_PROJECT_ID, "--only", emulatorNames.join()],
    {
      cwd: directory,
      stdin: "ignore",
      all: true,
      buffer: false,
      reject: false,
      forceKillAfterDelay: false,
      env: {
        // The CLI locates its hub through a file in the temporary directory.
        TMPDIR: directory,
        // Each concurrent call of a function or trigger starts a Node process.
        FUNCTIONS_EMULATOR_PARALLEL: String(maxConcurrentCalls),
        FUNCTIONS_DISCOVERY_TIMEOUT: "120",
        METADATA_SERVER_DETECTION: "none",
        JAVA_TOOL_OPTIONS: `${JVM_OPTIONS} ${process.env.JAVA_TOOL_OPTIONS ?? ""}`,
      },
    },
  );
}

function waitUntilReady(subprocess) {
  return new Promise((resolve, reject) => {
    let output = "";
    function inspectOutput(chunk) {
      output += chunk;
      if (output.includes("Failed to load function definition")) reject(new Error(output));
      if (!output.includes("All emulators ready")) return;
      subprocess.all.off("data", inspectOutput);
      resolve();
    }
    subprocess.all.on("data", inspectOutput);
    subprocess.then(({ shortMessage }) =>
      reject(
        new Error(
          `The emulators did not start; they need the Firebase CLI and Java.\n${shortMessage}\n${output}`,
        ),
      ),
    );
  });
}

/**
 * Starts the fake servers and the emulators, and points this process's Admin SDK at them. Each
 * port is taken from `preferredPorts` when it is free. `publicHost` is the address that the app
 * uses; any but the loopback address exposes the servers on the local network.
 *
 * Without `withTriggers`, no trigger exists until `enableTriggers()`. That makes bulk writes faster
 * than disabling them does, because Firestore still sends each write to a disabled trigger.
 */
async function startEmulators({
  withFunctions = true,
  withTriggers = true,
  maxConcurrentCalls = 6,
  publicHost = LOOPBACK_HOST,
  preferredPorts = {},
} = {}) {
  const bindHost = publicHost === LOOPBACK_HOST ? LOOPBACK_HOST : "0.0.0.0";
  const serverModules = withFunctions ? await importDirectory("dev/servers") : [];
  const fakeServers = await Promise.all(
    serverModules.map(({ exports }) => exports.startServer({ bindHost, publicHost })),
  );
  const ports = {};
  for (const name of EMULATOR_NAMES) ports[name] = await findFreePort(preferredPorts[name]);
  const functionsEnvironment = Object.assign(
    {
      FUNCTIONS_BASE_URL: getFunctionsBaseUrl(LOOPBACK_HOST, ports),
      WEB_BASE_URL: `${getFunctionsBaseUrl(publicHost, ports)}/web`,
      CONTACT_NAME: "PT Contoh Lipat",
      CONTACT_EMAIL: "privasi@lipat.test",
      // The CLI prompts for a parameter without a value, even one that has a default.
      ORDERS_MIN_INSTANCES: "0",
    },
    ...fakeServers.map((server) => server.environment),
  );

  const directory = await mkdtemp(path.join(os.tmpdir(), "lipat-emulators-"));
  const entryPath = withTriggers ? FULL_ENTRY_PATH : HTTP_ENTRY_PATH;
  await writeProject(directory, { bindHost, ports, functionsEnvironment, entryPath });
  const emulatorNames = ["auth", "firestore", ...(withFunctions ? ["functions"] : [])];
  const subprocess = spawnFirebase(directory, { emulatorNames, maxConcurrentCalls });
  subprocess.all.pipe(createWriteStream(resolveFromRoot("emulators-debug.log")));

  async function shutDown() {
    subprocess.kill("SIGINT");
    await subprocess;
    await Promise.all(fakeServers.map((server) => server.stop()));
    await rm(directory, { recursive: true, force: true });
  }
  let shutdown;
  const stop = () => (shutdown ??= shutDown());
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => stop().then(() => process.exit(128 + os.constants.signals[signal])));
  }

  await waitUntilReady(subprocess).catch(async (error) => {
    await stop();
    throw error;
  });

  Object.assign(process.env, functionsEnvironment, FUNCTIONS_SECRETS, {
    GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
    METADATA_SERVER_DETECTION: "none",
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    EXPO_PUBLIC_EMULATORS: JSON.stringify({ host: publicHost, ports }),
  });

  async function loadTriggers() {
    await buildFunctions(directory, FULL_ENTRY_PATH);
    // The emulator answers once it has reloaded the bundle.
    const url = `http://${LOOPBACK_HOST}:${ports.hub}/functions/enableBackgroundTriggers`;
    await fetch(url, { method: "PUT" });
  }
  let triggerLoad;
  const enableTriggers = () => (triggerLoad ??= loadTriggers());

  return { host: publicHost, ports, enableTriggers, stop };
}

/** Calls `run(emulators)`, and stops the emulators when it settles. */
export async function runWithEmulators(options, run) {
  const emulators = await startEmulators(options);
  try {
    return await run(emulators);
  } finally {
    await emulators.stop();
  }
}
