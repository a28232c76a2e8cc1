import { screen, waitFor } from "@testing-library/react-native";
import { pressTab, renderApp } from "./app.js";

export async function openCommunityTab(client) {
  const app = await renderApp(client);
  await pressTab("Komunitas");
  return app;
}

export function expectTabBadge(text) {
  return waitFor(() =>
    expect(screen.getByRole("tab", { name: "Komunitas" })).toHaveAccessibilityValue({ text }),
  );
}
