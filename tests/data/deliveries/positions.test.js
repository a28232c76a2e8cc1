import { createPositionPublisher } from "../../../data/deliveries/drivers.js";
import { createTestBusiness } from "../../support/business.js";

let business;
let driver;

beforeAll(async () => {
  business = await createTestBusiness();
  driver = await business.addStaff("driver");
});

afterEach(() => jest.restoreAllMocks());

describe("position publisher", () => {
  test.each([
    [14_999, 1],
    [15_000, 2],
    [-60_000, 2],
  ])("%i ms after a write, the stored lat is %i", async (elapsedMs, expectedLat) => {
    const publisher = createPositionPublisher(driver);
    const startedAtMs = Date.now();
    const clock = jest.spyOn(Date, "now").mockReturnValue(startedAtMs);
    await publisher.publishPosition({ lat: 1, lng: 1 });

    clock.mockReturnValue(startedAtMs + elapsedMs);
    await publisher.publishPosition({ lat: 2, lng: 2 });

    expect(await business.list("driverPositions")).toMatchObject([{ lat: expectedLat }]);
  });

  test("a pending write does not restore a removed position", async () => {
    const publisher = createPositionPublisher(driver);

    await Promise.all([publisher.publishPosition({ lat: 1, lng: 1 }), publisher.removePosition()]);

    expect(await business.list("driverPositions")).toEqual([]);
  });
});
