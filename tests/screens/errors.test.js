/** @jest-environment-options {"isTriggerless": true} */
import { cleanupAsync, render } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import Button from "../../components/Button.js";
import AppErrorBoundary from "../../components/errorBoundaries/AppErrorBoundary.js";
import ErrorText from "../../components/ErrorText.js";
import GroupedList from "../../components/GroupedList.js";
import ListCard from "../../components/ListCard.js";
import Text from "../../components/Text.js";
import { createFakeDevice } from "../../dev/fakes/createFakeDevice.js";
import { DomainError } from "../../domain/DomainError.js";
import { DeviceContext } from "../../hooks/useDevice.js";
import { useMutation } from "../../hooks/useMutation.js";
import { i18n } from "../../locales/index.js";
import { expectText, press, takeErrorReports } from "../support/app.js";
import { createTestBusiness } from "../support/business.js";
import { renderScreen } from "../support/renderScreen.js";
import { addOrder } from "../support/trading.js";

const ROW_ERROR_TITLE = "Data ini tidak bisa ditampilkan";

/** Renders `element` outside the app, and returns its device. */
function renderWithDevice(element) {
  const device = createFakeDevice();
  render(
    <I18nextProvider i18n={i18n}>
      <DeviceContext value={device}>{element}</DeviceContext>
    </I18nextProvider>,
  );
  return device;
}

// React logs each error that a boundary catches.
beforeAll(() => {
  jest.spyOn(console, "error").mockImplementation(() => {});
});

describe("an order with a null line", () => {
  let business;
  let validOrder;
  let malformedOrder;
  let validLines;

  /** Unmounts the app first, because each later snapshot can report the same error again. */
  async function takeFinalErrorReports(device) {
    await cleanupAsync();
    return takeErrorReports(device);
  }

  beforeEach(async () => {
    business = await createTestBusiness();
    validOrder = await addOrder(business.owner);
    malformedOrder = await addOrder(business.owner);
    const orderPath = `orders/${malformedOrder.orderId}`;
    validLines = (await business.read(orderPath)).lines;
    await business.seed(orderPath, { lines: [...validLines, null] });
  });

  test("breaks only its own row of the list, and is reported", async () => {
    const { device } = await renderScreen(business.owner, "OrderList");

    await expectText(ROW_ERROR_TITLE);
    await expectText(new RegExp(validOrder.code));
    expect((await takeFinalErrorReports(device))[0]).toMatchObject({
      source: "row",
      errorName: "TypeError",
    });
  });

  test("is listed again once it is repaired", async () => {
    const { device } = await renderScreen(business.owner, "OrderList");
    await expectText(ROW_ERROR_TITLE);

    await business.seed(`orders/${malformedOrder.orderId}`, { lines: validLines });

    await expectText(new RegExp(malformedOrder.code));
    await takeFinalErrorReports(device);
  });

  test("breaks only its own screen, and is reported", async () => {
    const { device, openRoute } = await renderScreen(business.owner, "OrderList");
    await openRoute("OrderDetail", { orderId: malformedOrder.orderId });
    await expectText("Halaman ini tidak bisa ditampilkan");

    await press("Kembali");

    await expectText(new RegExp(validOrder.code));
    expect(await takeFinalErrorReports(device)).toContainEqual(
      expect.objectContaining({ source: "screen", sourceName: "OrderDetail" }),
    );
  });
});

describe("a malformed record", () => {
  const RECORDS = [
    { id: "malformed", expense: null },
    { id: "valid", expense: { name: "Deterjen", day: "Senin" } },
  ];

  function ExpenseName({ record }) {
    return <Text>{record.expense.name}</Text>;
  }

  test("breaks only its own row of a GroupedList", async () => {
    renderWithDevice(
      <GroupedList
        result={{ data: RECORDS, hasMore: false }}
        getGroupTitle={({ expense }) => expense.day}
        getGroupTotal={([{ expense }]) => expense.amountIdr.toString()}
        renderRow={({ expense }) => <Text>{expense.name}</Text>}
      />,
    );

    await expectText(ROW_ERROR_TITLE);
    await expectText("Deterjen");
  });

  test("breaks only its own row of a ListCard", async () => {
    renderWithDevice(
      <ListCard>
        {RECORDS.map((record) => (
          <ExpenseName key={record.id} record={record} />
        ))}
      </ListCard>,
    );

    await expectText(ROW_ERROR_TITLE);
    await expectText("Deterjen");
  });
});

test("the app's error boundary renders its children again on retry", async () => {
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) throw new Error("render failed");
    return <Text>Beranda</Text>;
  }
  renderWithDevice(
    <AppErrorBoundary>
      <FailingScreen />
    </AppErrorBoundary>,
  );
  shouldThrow = false;

  await press("Coba lagi");

  await expectText("Beranda");
});

describe("a failed mutation", () => {
  function FailingForm({ error }) {
    const saveCustomer = () => Promise.reject(error);
    const mutation = useMutation(saveCustomer);
    return (
      <>
        <Button label="Simpan" onPress={mutation.run} />
        <ErrorText error={mutation.error} />
      </>
    );
  }

  test("names a server fault as one, and reports it", async () => {
    const error = Object.assign(new Error("failed"), {
      code: "server/fault",
      mayHaveCommitted: true,
    });
    const device = renderWithDevice(<FailingForm error={error} />);

    await press("Simpan");

    await expectText("Server kami sedang bermasalah. Coba beberapa saat lagi.");
    expect(takeErrorReports(device)).toMatchObject([
      { source: "mutation", sourceName: "saveCustomer", errorCode: "server/fault" },
    ]);
  });

  test("does not report a DomainError", async () => {
    const device = renderWithDevice(
      <FailingForm error={new DomainError("photo/required", "photo is null")} />,
    );

    await press("Simpan");

    await expectText(/foto/);
    expect(takeErrorReports(device)).toEqual([]);
  });
});
