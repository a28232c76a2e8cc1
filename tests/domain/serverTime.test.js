import { clockStore, getServerTime, synchronizeClock } from "../../utils/serverTime.js";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

function synchronizeWith(serverTime, roundTripMs) {
  return synchronizeClock(async () => {
    jest.advanceTimersByTime(roundTripMs);
    return Date.parse(serverTime);
  });
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-08T07:00:00Z") });
  clockStore.setState({ offsetMs: 0 });
});

afterEach(() => jest.useRealTimers());

test("corrects a device clock that is a day behind, by half the round trip too", async () => {
  await synchronizeWith("2027-01-09T07:00:01Z", 2000);

  expect(getServerTime()).toEqual(new Date("2027-01-09T07:00:02Z"));
});

test("a slow answer does not shift a correct clock", async () => {
  await synchronizeWith("2027-01-08T07:00:19Z", 20_000);

  expect(getServerTime()).toEqual(new Date("2027-01-08T07:00:20Z"));
});
