/** @jest-environment-options {"isTriggerless": true} */
import { fireEvent, screen } from "@testing-library/react-native";
import Text from "../../../components/Text.js";
import { SERVICES } from "../../../dev/demoData/catalog.js";
import { expectText, press } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { startKiloanOrder } from "../../support/orderScreens.js";
import { addCustomer } from "../../support/trading.js";

// Records each render of a text, and still renders it.
jest.mock("../../../components/Text.js", () => {
  const actual = jest.requireActual("../../../components/Text.js");
  return { ...actual, __esModule: true, default: jest.fn(actual.default) };
});

test("typing a quantity re-renders only its line and the total", async () => {
  const { owner } = await createTestBusiness({ services: SERVICES });
  await startKiloanOrder(owner, await addCustomer(owner));
  await press("Bed cover");
  await expectText("Rp59.500");
  // The rest is synchronous, so no snapshot arrives. The first keystroke flushes pending renders.
  const quantityInput = screen.getByLabelText("Jumlah Kiloan");
  fireEvent.changeText(quantityInput, "4");
  Text.mockClear();

  fireEvent.changeText(quantityInput, "2");

  const lineTexts = ["Kiloan", "Rp21.000", "kg", "Dihitung minimal 3 kg"];
  const speedTexts = ["Reguler · 2 hari", "Ekspres", "Kilat"];
  const footerTexts = ["Total", "Rp56.000", "Lanjut bayar"];
  expect(new Set(Text.mock.calls.map(([{ children }]) => children))).toEqual(
    new Set([...lineTexts, ...speedTexts, ...footerTexts]),
  );
});
