// These are single requests of the Admin SDK, because the emulator's listeners can stall under load.
import { setTimeout as delay } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { toRecord } from "../../../domain/record.js";
import { firestore } from "../../../functions/src/shared/firebase.js";
import { AREAS } from "./areas/index.js";
import { findViolations } from "./invariants.js";

const COLLECTIONS = ["saves", "summaries", ...AREAS.flatMap(({ collections = [] }) => collections)];
const TRIGGER_COLLECTIONS = ["auditEvents", "summaries"];
const TIME_FIELDS = Object.assign({}, ...AREAS.map((area) => area.visibleCollections));
const VISIBLE_RECORD_COUNT = 40;
const VIEW_MAX_AGE_MS = 250;
const TRIGGER_POLL_INTERVAL_MS = 500;
const TRIGGER_IDLE_TIMEOUT_MS = 45_000;

function getCollection(business, name) {
  return firestore.collection(`${business.path}/${name}`);
}

async function readQuery(query) {
  return (await query.get()).docs.map(toRecord);
}

async function readByName(names, read) {
  return Object.fromEntries(await Promise.all(names.map(async (name) => [name, await read(name)])));
}

export async function readOpenSessionId(business, staffId) {
  return (await getCollection(business, "openCashSessions").doc(staffId).get()).get("sessionId");
}

/** Returns a function that reads the newest records, oldest first. They lag, as a screen's do. */
export function createViewReader(business) {
  let view;
  let readAtMs = 0;

  async function readNewest(name) {
    const query = getCollection(business, name).orderBy(TIME_FIELDS[name], "desc");
    return (await readQuery(query.limit(VISIBLE_RECORD_COUNT))).toReversed();
  }

  return () => {
    if (Date.now() - readAtMs > VIEW_MAX_AGE_MS) {
      readAtMs = Date.now();
      view = readByName(Object.keys(TIME_FIELDS), readNewest);
    }
    return view;
  };
}

/** Returns the records once they agree, or once the triggers stop changing them. */
export async function readSettledRecords(business) {
  const readCollection = (name) => readQuery(getCollection(business, name));
  let records = await readByName(COLLECTIONS, readCollection);
  let changedAtMs = Date.now();
  while (findViolations(records).length > 0 && Date.now() - changedAtMs < TRIGGER_IDLE_TIMEOUT_MS) {
    await delay(TRIGGER_POLL_INTERVAL_MS);
    const nextRecords = { ...records, ...(await readByName(TRIGGER_COLLECTIONS, readCollection)) };
    if (!isDeepStrictEqual(nextRecords, records)) changedAtMs = Date.now();
    records = nextRecords;
  }
  return records;
}
