/** For a `result` that only adds detail to a receipt: offline, the receipt prints without it. */
export function allowCacheMiss(result) {
  return result.error?.code === "network/no-data" ? { ...result, error: null } : result;
}
