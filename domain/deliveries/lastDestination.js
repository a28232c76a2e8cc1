import { planUpdate } from "../writes.js";

/** Stores a delivery's address on `customer`. It also fills a blank profile address. */
export function planLastDestination(customer, { address, note, coordinates }) {
  const profileAddress = customer.address || address;
  return planUpdate(`customers/${customer.id}`, {
    address: profileAddress,
    lastDestination: { address, note, coordinates, profileAddress },
  });
}

/** Returns the last delivery's address, unless the profile's address has been edited since. */
export function getDefaultDestination({ address, lastDestination }) {
  if (lastDestination?.profileAddress !== address) return { address, note: "", coordinates: null };
  const { profileAddress, ...destination } = lastDestination;
  return destination;
}
