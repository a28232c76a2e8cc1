// Usage: npm run dev, or npm run dev:phone to serve on the local network.
import { networkInterfaces } from "node:os";
import getPort from "get-port";
import QRCode from "qrcode";
import { DEMO_LOGINS, DEMO_PASSWORD } from "../dev/demoLogins.js";
import { DEFAULT_PORTS } from "../dev/emulatorConfig.js";
import { runWithEmulators } from "./support/emulators.js";
import { runExpo } from "./support/expo.js";
import { seedEmulators } from "./support/seedEmulators.js";

function getLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanInterface?.address;
  if (!address)
    throw new Error(
      "No network interface has an IPv4 address. Set REACT_NATIVE_PACKAGER_HOSTNAME.",
    );
  return address;
}

const isLan = process.argv.includes("--lan");
const publicHost = isLan ? getLanAddress() : "127.0.0.1";

async function printInstructions(port) {
  console.log(`\nPreview: http://${isLan ? publicHost : "localhost"}:${port}`);
  if (isLan) {
    const expoGoUrl = `exp://${publicHost}:${port}`;
    console.log(
      `Expo Go: ${expoGoUrl}\n${await QRCode.toString(expoGoUrl, { type: "terminal", small: true })}`,
    );
  }
  console.log(`Test logins (password ${DEMO_PASSWORD}):`);
  for (const { email, description } of DEMO_LOGINS)
    console.log(`  ${email.padEnd(28)}${description}`);
  console.log("The emulators log to emulators-debug.log. Ctrl-C stops everything.\n");
}

console.log("Starting the emulators...");
const emulatorOptions = { publicHost, preferredPorts: DEFAULT_PORTS, withTriggers: false };
await runWithEmulators(emulatorOptions, async (emulators) => {
  await seedEmulators(emulators);
  const port = await getPort({ port: 8081 });
  await printInstructions(port);
  const { exitCode } = await runExpo(
    ["start", "dev", "--go", "--host", isLan ? "lan" : "localhost", "--port", String(port)],
    { reject: false },
  );
  process.exitCode = exitCode;
});
