import { getDocsFromServer, limit, query, where } from "firebase/firestore";
import { createProfileFields, customerSchema } from "../../domain/customers/customer.js";
import { parseInput } from "../../domain/fieldSchemas.js";
import { toRecord } from "../../domain/record.js";
import { getBusinessCollection } from "../references.js";
import { createCustomer } from "./commands.js";

const MAX_NAMESAKE_COUNT = 10;

async function listNamesakes(client, sortName) {
  const { docs } = await getDocsFromServer(
    query(
      getBusinessCollection(client, "customers"),
      where("deleted", "==", false),
      where("sortName", "==", sortName),
      limit(MAX_NAMESAKE_COUNT),
    ),
  );
  return docs.map(toRecord);
}

/**
 * Like createCustomer, but returns `{ namesakes }` and adds no customer when others have the same
 * name, unless the phone identifies one of them or the user has confirmed `isDifferentPerson`.
 */
export async function createDistinctCustomer(client, { isDifferentPerson = false, ...input }) {
  const { sortName, phone } = createProfileFields(parseInput(customerSchema, input));
  const customers = isDifferentPerson ? [] : await listNamesakes(client, sortName);
  // After a lost response, the new customer is among them.
  const isIdentified = customers.some(
    (customer) => customer.id === input.customerId || (phone !== null && customer.phone === phone),
  );
  return customers.length === 0 || isIdentified
    ? createCustomer(client, input)
    : { namesakes: customers };
}
