// Runs after jest-expo's set-up and before Firebase Auth, which captures `fetch` when it loads.
Object.assign(globalThis, globalThis.nodeGlobals);
