import { sortDriverDeliveries } from "../../../domain/deliveries/delivery.js";
import { getDefaultDestination } from "../../../domain/deliveries/lastDestination.js";
import { listUpcomingSlots } from "../../../domain/deliveries/timeSlot.js";
import { createMessageValues, listMessageKinds } from "../../../domain/messages/message.js";
import { createUnweighedPricing } from "../../../domain/orders/orderPricing.js";
import { createOrderRecords } from "../../support/orderRecords.js";

test.each([
  ["2027-01-09T02:59Z", "WIB", { date: "2027-01-09", startHour: 8, endHour: 10 }],
  ["2027-01-09T03:00Z", "WIB", { date: "2027-01-09", startHour: 10, endHour: 12 }],
  ["2027-01-09T12:00Z", "WIT", { date: "2027-01-10", startHour: 8, endHour: 10 }],
])("at %s in %s the first slot is %j", (now, timeZone, expected) => {
  expect(listUpcomingSlots(new Date(now), timeZone)[0]).toEqual(expected);
});

test("a driver's list has today's slots, then no slot, then later dates", () => {
  const deliveries = [
    { id: "tomorrow", slot: { date: "2027-01-10", startHour: 8 } },
    { id: "anyTime", slot: null },
    { id: "afternoon", slot: { date: "2027-01-09", startHour: 14 } },
    { id: "morning", slot: { date: "2027-01-09", startHour: 8 } },
  ].map((fields) => ({ ...fields, kind: "pickup", status: "assigned" }));

  expect(sortDriverDeliveries(deliveries, "2027-01-09").map(({ id }) => id)).toEqual([
    "morning",
    "afternoon",
    "anyTime",
    "tomorrow",
  ]);
});

describe("the default destination", () => {
  const destination = {
    address: "Kantor",
    note: "Lantai 2",
    coordinates: { lat: -6.2, lng: 106.8 },
  };
  const lastDestination = { ...destination, profileAddress: "Rumah" };

  test("is that of the last delivery", () => {
    expect(getDefaultDestination({ address: "Rumah", lastDestination })).toEqual(destination);
  });

  test("has no map point after the profile's address changes", () => {
    expect(getDefaultDestination({ address: "Rumah baru", lastDestination })).toEqual({
      address: "Rumah baru",
      note: "",
      coordinates: null,
    });
  });
});

test("an unweighed order's message has no amount, and does not call it paid", () => {
  const { order, ...records } = createOrderRecords();
  const pricing = createUnweighedPricing({ deliveryFeeIdr: 0, requestedServiceIds: [] });

  expect(
    createMessageValues({ ...records, order: { ...order, ...pricing, balanceIdr: 0 } }),
  ).toMatchObject({ total: "dihitung setelah ditimbang", pembayaran: "setelah ditimbang" });
});

test("an order whose total a driver holds has no reminder", () => {
  const { order } = createOrderRecords({ status: "delivered", driverHeldIdr: 24500 });

  expect(listMessageKinds(order, new Date())).toEqual(["received"]);
});
