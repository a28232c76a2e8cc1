/** @jest-environment-options {"isTriggerless": true} */
// The SDK's network switch and listeners are mocks, so that fake timers can drive the timeouts.
import { act, renderHook } from "@testing-library/react-native";
import { enableNetwork, onSnapshot } from "firebase/firestore";
import { AppState } from "react-native";
import { createFakeDevice } from "../../dev/fakes/createFakeDevice.js";
import { ClientContext } from "../../hooks/useClient.js";
import { useConnection } from "../../hooks/useConnection.js";
import { DeviceContext } from "../../hooks/useDevice.js";
import { useHeartbeat } from "../../hooks/useHeartbeat.js";
import { OnlineContext } from "../../hooks/useIsOnline.js";
import { combineResults, useLiveQuery } from "../../hooks/useLiveData.js";

jest.mock("firebase/firestore", () => ({
  disableNetwork: jest.fn(),
  doc: () => ({ parent: { path: "deployment" } }),
  enableNetwork: jest.fn(),
  onSnapshot: jest.fn(() => jest.fn()),
}));

const buildQuery = () => "query";
let client;
let device;

function Providers({ children }) {
  const isOnline = useConnection(client.firestore, device.connectivity);
  return (
    <DeviceContext value={device}>
      <ClientContext value={client}>
        <OnlineContext value={isOnline}>{children}</OnlineContext>
      </ClientContext>
    </DeviceContext>
  );
}

/** Mounts two subscriptions, and returns the result of the second. */
function renderSubscriptions() {
  function useTwoQueries() {
    useLiveQuery("customers", buildQuery, {});
    return useLiveQuery("orders", buildQuery, {});
  }
  return renderHook(useTwoQueries, { wrapper: Providers }).result;
}

function emitSnapshots(metadata, changes = []) {
  const snapshot = { metadata, docs: [], docChanges: () => changes, data: () => undefined };
  act(() => onSnapshot.mock.calls.forEach(([, , onNext]) => onNext(snapshot)));
}

function renderLiveSubscriptions() {
  const result = renderSubscriptions();
  emitSnapshots({ fromCache: false });
  return result;
}

function setAppState(appState) {
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState));
}

// React runs effects when act() ends, so each second has its own.
async function advanceSeconds(secondCount) {
  for (let index = 0; index < secondCount; index += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  client = { firestore: {}, userId: "sari" };
  device = createFakeDevice();
});

afterEach(() => {
  jest.useRealTimers();
});

test("a short time in the background does not reconnect", async () => {
  renderLiveSubscriptions();
  setAppState("background");
  await advanceSeconds(60);

  await act(async () => setAppState("active"));

  expect(enableNetwork).toHaveBeenCalledTimes(0);
});

test("a long time in the background reconnects", async () => {
  renderLiveSubscriptions();
  setAppState("background");
  await advanceSeconds(121);

  await act(async () => setAppState("active"));

  expect(enableNetwork).toHaveBeenCalledTimes(1);
});

test("a change from Wi-Fi to mobile data reconnects", async () => {
  renderLiveSubscriptions();

  await act(async () => device.connectivity.setNetworkType("cellular"));

  expect(enableNetwork).toHaveBeenCalledTimes(1);
});

test("returning to the foreground while the network returns reconnects once", async () => {
  renderLiveSubscriptions();
  setAppState("background");
  act(() => device.connectivity.setOnline(false));
  await advanceSeconds(121);

  await act(async () => {
    device.connectivity.setOnline(true);
    setAppState("active");
  });

  expect(enableNetwork).toHaveBeenCalledTimes(1);
});

test("retry reconnects", async () => {
  const result = renderSubscriptions();

  await act(async () => result.current.retry());

  expect(enableNetwork).toHaveBeenCalledTimes(1);
});

test.each([
  [9, 0],
  [10, 1],
  [24, 1],
  [25, 2],
  [70, 3],
])(
  "after %i seconds, stalled subscriptions have shared %i reconnections",
  async (secondCount, expectedCount) => {
    renderSubscriptions();

    await advanceSeconds(secondCount);

    expect(enableNetwork).toHaveBeenCalledTimes(expectedCount);
  },
);

test("a stalled subscription does not reconnect while the device is offline", async () => {
  device.connectivity.setOnline(false);
  renderSubscriptions();

  await advanceSeconds(30);

  expect(enableNetwork).toHaveBeenCalledTimes(0);
});

describe("a result that the server stops confirming", () => {
  let result;

  beforeEach(() => {
    jest.setSystemTime(new Date("2027-01-08T07:00:00Z"));
    result = renderLiveSubscriptions();
    emitSnapshots({ fromCache: true });
  });

  test("counts as live for 4 seconds", async () => {
    await advanceSeconds(4);

    expect(result.current.cachedAt).toBeNull();
  });

  test("has the time of its last confirmation after 5 seconds", async () => {
    await advanceSeconds(5);

    expect(result.current).toMatchObject({ data: [], cachedAt: new Date("2027-01-08T07:00:00Z") });
  });

  test("is live again once the server confirms it unchanged", async () => {
    await advanceSeconds(5);

    emitSnapshots({ fromCache: false });

    expect(result.current.cachedAt).toBeNull();
  });
});

test("a combined result without data is not labelled with a time", () => {
  const cachedResult = { data: [], cachedAt: new Date("2027-01-08T07:00:00Z") };

  const result = combineResults({ cachedResult, failedResult: { error: new Error("no result") } });

  expect(result.cachedAt).toBeNull();
});

describe("a stream that dies without an error", () => {
  let result;

  function useMonitoredQuery() {
    useHeartbeat();
    return useLiveQuery("orders", buildQuery, {});
  }

  beforeEach(() => {
    jest.setSystemTime(new Date("2027-01-08T07:00:00Z"));
    ({ result } = renderHook(useMonitoredQuery, { wrapper: Providers }));
    emitSnapshots({ fromCache: false });
  });

  test("has its results labelled 5 seconds after an unanswered heartbeat", async () => {
    await advanceSeconds(65);

    expect(result.current.cachedAt).toEqual(new Date("2027-01-08T07:00:00Z"));
  });

  test("has its results labelled 65 seconds after a listener's last update", async () => {
    await advanceSeconds(30);
    emitSnapshots({ fromCache: false }, [{ type: "removed", doc: { ref: { path: "orders/1" } } }]);

    await advanceSeconds(64);
    expect(result.current.cachedAt).toBeNull();
    await advanceSeconds(1);

    expect(result.current.cachedAt).toEqual(new Date("2027-01-08T07:00:30Z"));
  });

  test("reconnects 10 seconds after a return to the foreground", async () => {
    act(() => setAppState("active"));

    await advanceSeconds(10);

    expect(enableNetwork).toHaveBeenCalledTimes(1);
  });

  test("is live again once a heartbeat is answered", async () => {
    await advanceSeconds(65);

    emitSnapshots({ fromCache: false });

    expect(result.current.cachedAt).toBeNull();
  });
});
