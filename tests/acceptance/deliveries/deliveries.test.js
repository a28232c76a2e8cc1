import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, Text } from "react-native";
import { signOutUser } from "../../../data/account/auth.js";
import { createPositionPublisher, queryDriverPositions } from "../../../data/deliveries/drivers.js";
import { map } from "../../../device/map.js";
import { getBoundingRegion } from "../../../utils/mapRegion.js";
import {
  expectNoText,
  expectText,
  fill,
  press,
  renderApp,
  setSwitch,
  tapImmediately,
} from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { DISTANT_COORDINATES } from "../../support/coordinates.js";
import { addDelivery, ADDRESS } from "../../support/deliveries.js";
import { listFieldValues } from "../../support/queries.js";
import { renderScreen } from "../../support/renderScreen.js";
import { holdNextTapBlock } from "../../support/tapBlocker.js";
import { addCustomer, addOrder, advanceToStatus } from "../../support/trading.js";
import { waitForCall } from "../../support/waitForCall.js";
import { waitUntil } from "../../support/waitUntil.js";

let business;
let cashier;
let driver;

beforeEach(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
  driver = await business.addStaff("driver");
});

function setAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

// Polls from the cashier's device: on the emulator, a starting listener can miss a concurrent write.
function expectSharedLatitudes(expected) {
  return waitUntil(async () =>
    expect(await listFieldValues(queryDriverPositions(cashier), "lat")).toEqual(expected),
  );
}

async function renderDriverOnDuty() {
  const app = await renderApp(driver);
  await setSwitch("Bertugas", true);
  await expectSharedLatitudes([-6.22631]);
  await expectText("Posisi terlihat oleh kasir");
  return app;
}

test("a drop-off goes from its request to a delivered order, with the position shared", async () => {
  const customerId = await addCustomer(cashier, { address: ADDRESS });
  const { orderId } = await addOrder(cashier, { customerId });
  await renderScreen(cashier, "OrderDetail", { orderId });

  await press("Tambah antar jemput");
  await press("Simpan antar jemput");
  await expectNoText("Simpan antar jemput");
  await press(ADDRESS);
  await press("Tugaskan kurir");
  await press("Agus");
  await expectText("Kurir ditugaskan");

  await renderDriverOnDuty();
  await expectText("Cucian belum siap");
  await expectText("Rp24.500");
  await advanceToStatus(cashier, orderId, "ready");
  await press("Berangkat");
  await press("Sudah diantar");
  await press("Tidak ada uang tunai");
  await press("Ya, sudah diantar");

  await expectText("Riwayat hari ini");
  await waitUntil(async () =>
    expect(await business.read(`orders/${orderId}`)).toMatchObject({
      status: "delivered",
      balanceIdr: 24500,
      timeline: { delivered: { staffName: "Agus" } },
    }),
  );
});

test("the cashier's map shows a position from the driver's device, with its age", async () => {
  await renderScreen(cashier, "DeliveryList");
  await press("Peta kurir");
  await expectText("Tidak bertugas");

  await createPositionPublisher(driver).publishPosition(DISTANT_COORDINATES);

  await expectText("Agus · Baru saja");
  await expectText("500 m dari Tebet");
});

test("a build without a maps key lists the drivers and mounts no map", async () => {
  await createPositionPublisher(driver).publishPosition(DISTANT_COORDINATES);
  const { device, openRoute } = await renderApp(cashier);
  device.map.isAvailable = false;

  await openRoute("DeliveryList");
  await press("Kurir");

  await expectText("500 m dari Tebet");
  expect(screen.queryByLabelText("Peta")).toBeNull();
});

test("only a newly assigned delivery raises a banner", async () => {
  await addDelivery(cashier, { kind: "dropoff", driver });
  const { device } = await renderApp(driver);
  await expectText(ADDRESS);

  await addDelivery(cashier, { driver });

  await expectText("Tugas jemput baru");
  expect(device.pushService.log).toEqual([
    { title: "Tugas jemput baru", body: "Rina Wulandari · Jl. Tebet Barat No. 7" },
  ]);
});

test("a banner that arrives in the background waits for the foreground", async () => {
  AppState.addEventListener.mockClear();
  const { device } = await renderApp(driver);
  await expectText("Belum ada tugas");
  setAppState("background");

  act(() => device.pushService.show("Tugas jemput baru", "Rina"));
  expect(screen.queryByText("Tugas jemput baru")).toBeNull();
  setAppState("active");

  await expectText("Tugas jemput baru");
});

test("a double tap does not submit the confirmation of a finished delivery", async () => {
  await addDelivery(cashier, { driver });
  await renderApp(driver);
  await press("Berangkat");
  await expectText("Hati-hati di jalan!");
  await holdNextTapBlock();

  await press("Sudah dijemput");
  // The asynchronous act() lets a submitted form finish its validation.
  await act(async () => tapImmediately("Ya, sudah dijemput"));

  expect(screen.queryByText("Pilih salah satu.")).toBeNull();
  expect(screen.getByLabelText("Ya, sudah dijemput")).not.toBeBusy();
});

test.each([
  [
    "Buka navigasi",
    "https://www.google.com/maps/dir/?api=1&destination=Jl.%20Tebet%20Barat%20No.%207",
  ],
  ["Telepon pelanggan", "tel:+6281200000142"],
])("the driver's button %j opens %s", async (label, expectedUrl) => {
  const customerId = await addCustomer(cashier, { phone: "0812-0000-0142" });
  await addDelivery(cashier, { driver, customerId });
  const { device } = await renderApp(driver);

  await press(label);

  expect(await waitForCall(device.linking.openUrl)).toBe(expectedUrl);
});

test("the driver reports a failure with its reason", async () => {
  await addDelivery(cashier, { driver });
  await renderApp(driver);

  await press("Gagal");
  await fill("Alasan", "Rumah kosong");
  await press("Laporkan gagal");

  await expectText(/^TBT-0001 · .* · Rumah kosong$/);
});

test("going off duty while offline stops tracking, and removes the position on reconnection", async () => {
  const { device, setOnline } = await renderDriverOnDuty();
  await setOnline(false);
  await expectText("Tidak ada internet");

  await setSwitch("Bertugas", false);
  await waitUntil(() => expect(device.location.isTracking()).toBe(false));
  await expectText("Posisi terakhir masih di peta sampai HP tersambung");
  await setOnline(true);

  await expectSharedLatitudes([]);
  await expectText("Posisi tidak dibagikan");
});

test("going on duty while offline does not claim that the position is shared", async () => {
  const { setOnline } = await renderApp(driver);
  await expectText("Belum ada tugas");
  await setOnline(false);

  await setSwitch("Bertugas", true);

  await expectText("Posisi dikirim setelah internet kembali");
});

test("a delivery's map includes a driver who is 2.6 km away", async () => {
  const { deliveryId } = await addDelivery(cashier, { driver });
  await business.seed(`deliveries/${deliveryId}`, DISTANT_COORDINATES);
  await createPositionPublisher(driver).publishPosition({ lat: -6.2496, lng: 106.8543 });

  const { device } = await renderScreen(cashier, "DeliveryDetail", { deliveryId });
  await expectText("2,6 km dari Tebet");

  const { region } = screen.UNSAFE_getByType(device.map.MapView).props;
  expect(region.lat - region.latSpan / 2).toBeLessThan(-6.2496);
});

test("signing out stops tracking and removes the position", async () => {
  const { device, firebase } = await renderDriverOnDuty();

  await signOutUser(firebase);

  expect(device.location.isTracking()).toBe(false);
  await expectSharedLatitudes([]);
});

test("the native map puts the bottom of a marker on its point", () => {
  const markers = [{ id: "driver", ...DISTANT_COORDINATES }];
  const region = getBoundingRegion(markers);
  render(<map.MapView region={region} markers={markers} renderMarker={() => <Text>Agus</Text>} />);

  fireEvent(screen.getByText("Agus"), "layout", { nativeEvent: { layout: { height: 60 } } });

  expect(screen.UNSAFE_getByType("Marker").props).toMatchObject({
    coordinate: { latitude: -6.2307, longitude: 106.8543 },
    centerOffset: { x: 0, y: -30 },
  });
});
