import { SERVICES } from "../../../dev/demoData/catalog.js";
import {
  createLineDraft,
  lineDraftSchema,
  listValidLines,
  stepQuantityText,
} from "../../../domain/orders/lineDraft.js";

function createDraft(serviceId, quantityText) {
  return { ...createLineDraft(SERVICES.find(({ id }) => id === serviceId)), quantityText };
}

test.each([
  ["kiloan", "4,35", 1, "4,85"],
  ["kiloan", "", 1, "0,5"],
  ["kiloan", "0,5", -1, null],
  ["kiloan", "9999,99", 1, null],
  ["jas", "2", -1, "1"],
  ["jas", "1", -1, null],
])("stepping %s from %j by %i gives %j", (serviceId, text, direction, expected) => {
  expect(stepQuantityText(createDraft(serviceId, text), direction)).toBe(expected);
});

test.each([
  ["kiloan", " ", "field/required"],
  ["kiloan", "0", "quantity/not-positive"],
  ["jas", "1,5", "quantity/not-whole"],
])("a %s draft of %j is rejected with %s", (serviceId, text, expected) => {
  const { error } = lineDraftSchema.safeParse(createDraft(serviceId, text));

  expect(error.issues).toMatchObject([{ path: ["quantityText"], message: expected }]);
});

test("the running total omits a draft without a valid quantity", () => {
  const lines = listValidLines([createDraft("kiloan", " 3,5 kg"), createDraft("jas", "")]);

  expect(lines).toMatchObject([{ serviceId: "kiloan", subtotalIdr: 24500 }]);
});
