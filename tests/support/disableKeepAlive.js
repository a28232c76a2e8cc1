// Loading modules blocks a worker for longer than the emulators keep an idle socket open, so a
// reused socket can already be closed. Runs before Firebase Auth, which captures `fetch` on load.
const keepAliveFetch = globalThis.fetch;

globalThis.fetch = (url, options = {}) => {
  const headers = new Headers(options.headers);
  headers.set("Connection", "close");
  return keepAliveFetch(url, { ...options, headers });
};
