import { screen, waitFor } from "@testing-library/react-native";
import { renderApp } from "./app.js";

export function openCommunityTab(client) {
  const initialState = { routes: [{ name: "Tabs", state: { routes: [{ name: "Community" }] } }] };
  return renderApp(client, { navigationProps: { initialState } });
}

export function expectTabBadge(text) {
  return waitFor(() =>
    expect(screen.getByRole("tab", { name: "Komunitas" })).toHaveAccessibilityValue({ text }),
  );
}
