import { createFakeLocation } from "../../dev/fakes/createFakeLocation.js";
import { calculateDistance, formatDistance, parseCoordinates } from "../../domain/coordinates.js";
import { createNavigationUrl } from "../../domain/mapLinks.js";
import { readPosition } from "../../utils/readPosition.js";

test.each([
  "-6.2262, 106.8543",
  " -6.2262 106.8543 ",
  "https://maps.google.com/maps?q=-6.2262%2C106.8543&z=17",
  "https://www.google.com/maps/place/Tebet/@-6.2262,106.8543,17z",
  "https://www.google.com/maps/place/Tebet/@-6.2301,106.8511,17z/data=!8m2!3d-6.2262!4d106.8543",
  "https://maps.google.com/?q=-6.2262,%20106.8543",
  "(-6,2262000, 106,8543000)",
  "−6.2262 , 106.8543",
])("reads coordinates from %j", (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: -6.2262, lng: 106.8543 });
});

test.each(["Jl. Tebet Raya", "106.8543, -6.2262"])("rejects the coordinates %j", (text) => {
  expect(() => parseCoordinates(text)).toThrow("holds no valid coordinates");
});

test("names a short link as the cause", () => {
  expect(() => parseCoordinates("https://maps.app.goo.gl/abc")).toThrow(
    expect.objectContaining({ code: "location/unsupported-link" }),
  );
});

test("measures one degree of latitude", () => {
  expect(calculateDistance({ lat: -6, lng: 106 }, { lat: -7, lng: 106 })).toBe(111195);
});

test.each([
  [999, "999 m"],
  [1000, "1 km"],
  [1250, "1,3 km"],
])("formats %i metres as %s", (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

test("keeps an address as text in a navigation URL", () => {
  expect(createNavigationUrl({ lat: null, lng: null, address: "Gg. A&B #2" })).toBe(
    "https://www.google.com/maps/dir/?api=1&destination=Gg.%20A%26B%20%232",
  );
});

describe("readPosition", () => {
  afterEach(() => jest.useRealTimers());

  test.each([
    ["location/denied", { isGranted: false }],
    ["location/disabled", { isEnabled: false }],
    [
      "location/unavailable",
      { getCurrentPosition: () => Promise.reject(new Error("no provider")) },
    ],
  ])("reports %s", async (code, overrides) => {
    const location = Object.assign(createFakeLocation(), overrides);

    await expect(readPosition(location)).rejects.toMatchObject({ code });
  });

  test("times out when no position arrives", async () => {
    jest.useFakeTimers();
    const location = { ...createFakeLocation(), getCurrentPosition: () => new Promise(() => {}) };

    const errorCode = readPosition(location).catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(await errorCode).toBe("location/timeout");
  });
});
