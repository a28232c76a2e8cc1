import { orderBy, query } from "firebase/firestore";
import { getBusinessCollection } from "../../data/references.js";
import { subscribeToPages } from "../../data/subscriptions.js";
import { createTestBusiness } from "../support/business.js";
import { waitUntil } from "../support/waitUntil.js";

let business;
let result;
let unsubscribe;

function waitForRecordCount(recordCount) {
  return waitUntil(() => expect(result.data).toHaveLength(recordCount));
}

beforeEach(async () => {
  const services = Array.from({ length: 30 }, (_, index) => ({
    id: `service-${index}`,
    priceIdr: index + 1,
  }));
  business = await createTestBusiness({ services });
  const orderedQuery = query(
    getBusinessCollection(business.owner, "services"),
    orderBy("priceIdr"),
  );
  result = null;
  unsubscribe = subscribeToPages(orderedQuery, (nextResult) => (result = nextResult));
  await waitForRecordCount(25);
});

afterEach(() => unsubscribe());

test("the last page reports that no more records exist", async () => {
  result.loadMore();
  await waitForRecordCount(30);

  expect(result.hasMore).toBe(false);
});

test("a record that a new one pushes off the first page stays in the list", async () => {
  result.loadMore();
  await waitForRecordCount(30);

  await business.seed("services/free", { priceIdr: 0 });
  await waitForRecordCount(31);

  expect(result.data.map((service) => service.priceIdr)).toEqual([...Array(31).keys()]);
});

test("an unchanged record keeps its identity when another changes", async () => {
  const unchangedRecord = result.data[1];

  await business.seed("services/service-0", { name: "Kilat" });
  await waitUntil(() => expect(result.data[0].name).toBe("Kilat"));

  expect(result.data[1]).toBe(unchangedRecord);
});
