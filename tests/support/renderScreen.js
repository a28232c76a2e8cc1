import { renderApp } from "./app.js";

const MENU_TAB_ROUTE = { name: "Tabs", state: { routes: [{ name: "Menu" }] } };

/**
 * Starts the app on a route above the Menu tab, with renderApp's `options`. It is faster than
 * renderApp and `openRoute`, because the dashboard never mounts.
 */
export function renderScreen(client, routeName, params, options) {
  const initialState = { routes: [MENU_TAB_ROUTE, { name: routeName, params }] };
  return renderApp(client, { ...options, navigationProps: { initialState } });
}
