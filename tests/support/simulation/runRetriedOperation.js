import { getOutcome } from "./getOutcome.js";

const FAULTS = [
  ...Array(16).fill(null),
  "doubleTap",
  "doubleTap",
  "droppedRequest",
  "lostResponse",
];

/**
 * Runs a command that the app does not persist. Its user taps twice, or retries after a network
 * error, with the same input. Returns the outcome that the user sees, with its `fault`.
 */
export async function runRetriedOperation({ client, proxy }, { command, input }, random) {
  const fault = random.pickItem(FAULTS);
  const sendCommand = () => getOutcome(command(client, input));

  if (fault === "doubleTap") {
    const [first, second] = await Promise.all([sendCommand(), sendCommand()]);
    return { ...(first.status === "confirmed" ? first : second), fault };
  }
  if (fault) proxy.failNextSave(fault);
  const outcome = await sendCommand().catch((error) => {
    if (!fault || !error.mayHaveCommitted) throw error;
    return sendCommand().then((retryOutcome) => ({ ...retryOutcome, fault }));
  });
  proxy.clearFault();
  return outcome;
}
