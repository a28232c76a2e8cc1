/** @jest-environment-options {"isTriggerless": true} */
// The SDK's listeners are mocks, so that each test decides when the server answers.
import { useIsFocused } from "@react-navigation/native";
import { act, renderHook } from "@testing-library/react-native";
import { onSnapshot } from "firebase/firestore";
import { Fragment } from "react";
import { z } from "zod";
import { createFakeDevice } from "../../dev/fakes/createFakeDevice.js";
import { ClientContext } from "../../hooks/useClient.js";
import { DeviceContext } from "../../hooks/useDevice.js";
import { useLiveDocument, useLiveQuery } from "../../hooks/useLiveData.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useNewRecordNotification } from "../../hooks/useNewRecordNotification.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import CacheFirstScope from "../../navigation/CacheFirstScope.js";
import { writeCacheEntry } from "../../utils/offlineCache.js";

jest.mock("@react-navigation/native", () => ({ useIsFocused: jest.fn() }));
jest.mock("firebase/firestore", () => ({
  disableNetwork: jest.fn(),
  enableNetwork: jest.fn(),
  onSnapshot: jest.fn(() => jest.fn()),
}));

const CACHED_AT = new Date("2027-01-08T07:00:00Z");
const CACHED_CUSTOMER = { id: "rina", name: "Rina", address: "Tebet" };
const LIVE_CUSTOMER = { id: "rina", name: "Rina", address: "Depok" };
const COLLECTION = { path: "customers" };
const client = { firestore: {}, userId: "sari" };
const buildQuery = () => "query";
const getReference = (_, id) => ({ id, parent: COLLECTION });
const useCustomers = () => useLiveQuery("customers", buildQuery);
let device;

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderInScope(useHook, Scope = CacheFirstScope) {
  function Providers({ children }) {
    return (
      <DeviceContext value={device}>
        <ClientContext value={client}>
          <Scope>{children}</Scope>
        </ClientContext>
      </DeviceContext>
    );
  }
  const view = renderHook(useHook, { wrapper: Providers });
  await advanceTime(0);
  return view;
}

function emitRecords(records) {
  const docs = records.map(({ id, ...fields }) => ({
    id,
    ref: { path: id, parent: COLLECTION },
    data: () => fields,
  }));
  const docChanges = () => docs.map((doc) => ({ type: "added", doc }));
  const [, , onNext] = onSnapshot.mock.lastCall;
  act(() => onNext({ metadata: { fromCache: false }, docs, docChanges }));
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: CACHED_AT });
  useIsFocused.mockReturnValue(true);
  device = createFakeDevice();
  await writeCacheEntry("sari", "customers:{}", [CACHED_CUSTOMER], { collectionPath: "customers" });
});

afterEach(() => jest.useRealTimers());

test("shows the offline copy at once, without a label", async () => {
  const { result } = await renderInScope(useCustomers);

  expect(result.current).toMatchObject({ data: [CACHED_CUSTOMER], cachedAt: null });
});

test("replaces the offline copy with the server's result", async () => {
  const { result } = await renderInScope(useCustomers);

  emitRecords([LIVE_CUSTOMER]);

  expect(result.current).toMatchObject({ data: [LIVE_CUSTOMER], isRefreshing: false });
});

test("labels the offline copy after 5 seconds without an answer", async () => {
  const { result } = await renderInScope(useCustomers);

  await advanceTime(5000);

  expect(result.current.cachedAt).toEqual(CACHED_AT);
});

test("shows a document from the offline copy of a list", async () => {
  const { result } = await renderInScope(function useCustomer() {
    return useLiveDocument("customer", getReference, "rina");
  });

  expect(result.current.data).toEqual(CACHED_CUSTOMER);
});

test("a screen outside the scope waits for the server", async () => {
  const { result } = await renderInScope(useCustomers, Fragment);

  expect(result.current).toMatchObject({ data: undefined, isLoading: true });
});

test("disables a save until the server has replaced the offline copy", async () => {
  const { result } = await renderInScope(function useSave() {
    useCustomers();
    return useMutation(jest.fn());
  });
  expect(result.current.isDisabled).toBe(true);

  emitRecords([LIVE_CUSTOMER]);

  expect(result.current.isDisabled).toBe(false);
});

test("a form takes the server's values, apart from the fields that were edited", async () => {
  const { result } = await renderInScope(function useCustomerForm() {
    return useSchemaForm(z.object({}), useCustomers().data?.[0] ?? CACHED_CUSTOMER);
  });
  act(() => result.current.setValue("name", "Rina Wati"));

  emitRecords([LIVE_CUSTOMER]);

  expect(result.current.getValues()).toEqual({ id: "rina", name: "Rina Wati", address: "Depok" });
});

test("a record that the offline copy lacks raises no notification", async () => {
  jest.spyOn(device.pushService, "show");
  await renderInScope(function useNotification() {
    useNewRecordNotification(useCustomers(), ({ name }) => ({ title: name }));
  });

  emitRecords([LIVE_CUSTOMER, { id: "budi", name: "Budi" }]);

  expect(device.pushService.show).not.toHaveBeenCalled();
});

describe("a hidden screen", () => {
  let view;

  async function setFocused(isFocused, durationMs) {
    useIsFocused.mockReturnValue(isFocused);
    view.rerender();
    await advanceTime(durationMs);
  }

  beforeEach(async () => {
    view = await renderInScope(useCustomers);
    emitRecords([LIVE_CUSTOMER]);
  });

  test.each([
    [299_000, 0],
    [300_000, 1],
  ])("after %i ms has stopped %i listeners", async (durationMs, expectedCount) => {
    await setFocused(false, durationMs);

    expect(onSnapshot.mock.results[0].value).toHaveBeenCalledTimes(expectedCount);
  });

  test("shows its last result while it listens again", async () => {
    await setFocused(false, 300_000);

    await setFocused(true, 0);

    expect(onSnapshot).toHaveBeenCalledTimes(2);
    expect(view.result.current).toMatchObject({ data: [LIVE_CUSTOMER], isRefreshing: true });
  });
});
