// Interrupts the saves of the rendered app, through a proxy between it and the emulators.
import { cleanupAsync } from "@testing-library/react-native";
import { press, renderApp } from "./app.js";
import { startNetworkProxy } from "./networkProxy.js";
import { renderScreen } from "./renderScreen.js";

const proxies = [];

afterEach(() => proxies.splice(0).forEach((proxy) => proxy.stop()));

async function startProxy() {
  const proxy = await startNetworkProxy();
  proxies.push(proxy);
  return proxy;
}

/** Like renderApp, and adds `proxy`. */
export async function renderProxiedApp(client, options) {
  const proxy = await startProxy();
  return { ...(await renderApp(client, { ...options, address: proxy.address })), proxy };
}

/** Like renderScreen, and adds `proxy`. */
export async function renderProxiedScreen(client, routeName, params) {
  const proxy = await startProxy();
  return { ...(await renderScreen(client, routeName, params, { address: proxy.address })), proxy };
}

async function holdSave({ proxy }, label, { isCommitted }) {
  const [request] = await Promise.all([proxy.holdNextSave(), press(label)]);
  if (isCommitted) await request.deliver();
  return request;
}

/** Presses `label`, and unmounts the app while its save is in flight. Returns the held request. */
export async function killAppDuringSave(app, label, options) {
  const request = await holdSave(app, label, options);
  await cleanupAsync();
  return request;
}

export function setNetworkOnline(app, isOnline) {
  app.proxy.setOnline(isOnline);
  return app.setOnline(isOnline);
}

/** Presses `label`, and goes offline while its save is in flight. */
export async function disconnectDuringSave(app, label, options) {
  const request = await holdSave(app, label, options);
  await setNetworkOnline(app, false);
  request.fail();
}
