import { saveServiceGroup } from "../../../data/services/services.js";
import { getGroupTerms, groupServices } from "../../../domain/services/serviceGroups.js";
import { createTestBusiness, KILOAN } from "../../support/business.js";
import { expectRejection } from "../../support/errors.js";

const TERMS = getGroupTerms(groupServices([KILOAN])[0]);
const [REGULAR] = TERMS.speeds;
const PRICE_EDIT = { speeds: [{ ...REGULAR, priceIdr: 8000 }] };

function editKiloan({ owner }, changes) {
  return saveServiceGroup(owner, { ...TERMS, groupId: "kiloan", expectedTerms: TERMS, ...changes });
}

test("a price edit is stored", async () => {
  const business = await createTestBusiness();

  await editKiloan(business, PRICE_EDIT);

  expect(await business.list("services")).toMatchObject([{ id: "kiloan", priceIdr: 8000 }]);
});

test("a price edit is rejected after another device added a speed", async () => {
  const business = await createTestBusiness();
  await editKiloan(business, { speeds: [REGULAR, { ...REGULAR, speed: "express" }] });

  await expectRejection(editKiloan(business, PRICE_EDIT), "save/record-changed");
});

test("a price edit cannot restore an archived service whose name is taken", async () => {
  const services = [
    { ...KILOAN, archived: true },
    { ...KILOAN, id: "replacement", groupId: "replacement" },
  ];
  const business = await createTestBusiness({ services });

  await expectRejection(editKiloan(business, PRICE_EDIT), "service/name-taken");
});
