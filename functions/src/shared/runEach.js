/** Awaits `run(key)` for each of `keys` in sequence, and throws the failures together at the end. */
export async function runEach(keys, run) {
  const errors = [];
  for (const key of keys) {
    try {
      await run(key);
    } catch (cause) {
      errors.push(new Error(`the run of key "${key}" failed`, { cause }));
    }
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} runs failed`);
}
