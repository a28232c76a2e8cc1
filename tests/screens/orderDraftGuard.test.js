import { render } from "@testing-library/react-native";
import { useLayoutEffect } from "react";
import { useForm } from "react-hook-form";
import { OrderDraftContext } from "../../hooks/orders/useOrderDraftStore.js";
import { ClientContext } from "../../hooks/useClient.js";
import OrderDraftGuard from "../../screens/orders/NewOrder/OrderDraftGuard.js";

jest.mock("../../components/DiscardGuard.js", () => () => null);
jest.mock("../../screens/prepaid/order/PackageUseProvider.js", () => ({
  usePackageUse: () => ({ usePackages: null }),
}));

const CLIENT = { businessId: "melati", userId: "sari" };

function ChangedForm({ onCommit }) {
  const { control } = useForm();
  // The earliest moment at which a tap can follow a render.
  useLayoutEffect(onCommit, [onCommit]);
  return <OrderDraftGuard isChanged control={control} />;
}

test("a draft that is erased just after a render stays erased", () => {
  const draftStore = { setDraft: jest.fn() };

  render(
    <ClientContext value={CLIENT}>
      <OrderDraftContext value={draftStore}>
        <ChangedForm onCommit={() => draftStore.setDraft(CLIENT, null)} />
      </OrderDraftContext>
    </ClientContext>,
  );

  expect(draftStore.setDraft).toHaveBeenLastCalledWith(CLIENT, null);
});
