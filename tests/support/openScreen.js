import { renderApp } from "./app.js";

export async function openScreen(client, routeName, params) {
  const app = await renderApp(client);
  await app.openRoute(routeName, params);
  return app;
}
