import { migrateDump, readDump } from "../../support/format1Dump.js";

const TEMPLATES_PATH = "businesses/melati/settings/messages";

test("each order gets its own receipt token", async () => {
  const orders = (await migrateDump()).listRecords("businesses/*/orders");
  const tokens = orders.map(({ receiptToken }) => receiptToken);

  expect(tokens[0]).toMatch(/^[0-9a-f]{32}$/);
  expect(new Set(tokens).size).toBe(orders.length);
});

test("an owner's template keeps its text and gains the link", async () => {
  expect((await migrateDump()).readRecord(TEMPLATES_PATH)).toEqual({
    id: "messages",
    ready:
      "Halo {nama}, nota {kode} sudah siap. Terima kasih!\n\nBuka {tautan} untuk melihat nota.",
  });
});

test("a template that the link would take past 500 characters stays unchanged", async () => {
  const settings = { id: "messages", ready: "x".repeat(480) };

  const { readRecord } = await migrateDump(readDump().set(TEMPLATES_PATH, settings));

  expect(readRecord(TEMPLATES_PATH)).toEqual(settings);
});
