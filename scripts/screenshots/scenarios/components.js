async function dragSheetDown(page) {
  const handle = page.getByTestId("sheetHandle").last();
  await handle.hover();
  const { x, y } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 200, { steps: 5 });
  await page.mouse.up();
  await handle.waitFor({ state: "hidden" });
}

export const scenarios = [
  {
    name: "toast",
    login: "cashier",
    async run({ page, openRoute, press, capture, waitForText }) {
      const toast = "Pelanggan tersimpan";
      await waitForText("Cabang hari ini");
      await capture("toast-tab", { toast });
      await openRoute("CustomerDetail", { customerId: "rina" });
      await press("Menu pelanggan");
      await capture("toast-sheet", { toast });
      await dragSheetDown(page);
      await capture("toast-footer", { toast });
    },
  },
];
