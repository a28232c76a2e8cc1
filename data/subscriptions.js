// A subscription emits only results that the server has confirmed. It calls
// `options.onUnconfirmed(isUnconfirmed)` when it starts or stops waiting for that confirmation.
import { endAt, limit, onSnapshot, query, startAfter } from "firebase/firestore";
import { toRecord } from "../domain/record.js";

export const PAGE_SIZE = 25;
// A page with a fixed end can gain this many records before the pages after it close.
const MAX_RANGE_GROWTH = 200;

// Metadata changes report the moment that the server confirms a cached result.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function subscribeToSnapshots(target, handleSnapshot, onError, onUnconfirmed) {
  function handleNext(snapshot) {
    onUnconfirmed?.(snapshot.metadata.fromCache);
    handleSnapshot(snapshot);
  }
  onUnconfirmed?.(true);
  return onSnapshot(target, LISTEN_OPTIONS, handleNext, onError);
}

/** Emits `{ data, collectionPath }`. `data` is the record, or null for a missing document. */
export function subscribeToDocument(reference, onResult, onError, { onUnconfirmed } = {}) {
  let emittedJson;
  function handleSnapshot(snapshot) {
    if (snapshot.metadata.fromCache) return;
    const record = toRecord(snapshot);
    const json = JSON.stringify(record);
    if (json === emittedJson) return;
    emittedJson = json;
    onResult({ data: record, collectionPath: reference.parent.path });
  }
  return subscribeToSnapshots(reference, handleSnapshot, onError, onUnconfirmed);
}

/** Returns null for no documents, and for a collection group's documents of several parents. */
function getCollectionPath(documents) {
  const paths = new Set(documents.map(({ ref }) => ref.parent.path));
  return paths.size === 1 ? [...paths][0] : null;
}

function subscribeToRecords(recordQuery, onRecords, onError, onUnconfirmed) {
  // An unchanged document keeps its record's identity, so that a memoized row skips rendering.
  const recordsByPath = new Map();
  let hasPendingChanges = true;

  function handleSnapshot(snapshot) {
    for (const { type, doc } of snapshot.docChanges()) {
      if (type === "removed") recordsByPath.delete(doc.ref.path);
      else recordsByPath.set(doc.ref.path, toRecord(doc));
      hasPendingChanges = true;
    }
    // A cached result holds only the documents that other listeners happen to have loaded.
    if (snapshot.metadata.fromCache || !hasPendingChanges) return;
    hasPendingChanges = false;
    const documents = snapshot.docs;
    onRecords({
      records: documents.map(({ ref }) => recordsByPath.get(ref.path)),
      collectionPath: getCollectionPath(documents),
      lastDocument: documents.at(-1),
    });
  }
  return subscribeToSnapshots(recordQuery, handleSnapshot, onError, onUnconfirmed);
}

/** Emits `{ data, collectionPath }`: the records of `boundedQuery`, which must have its own limit. */
export function subscribeToQuery(boundedQuery, onResult, onError, { onUnconfirmed } = {}) {
  function handleRecords({ records, collectionPath }) {
    onResult({ data: records, collectionPath });
  }
  return subscribeToRecords(boundedQuery, handleRecords, onError, onUnconfirmed);
}

/** Like subscribeToQuery, but stops listening after the first result. */
export function subscribeToFirstResult(boundedQuery, onResult, onError, options) {
  const unsubscribe = subscribeToQuery(boundedQuery, handleResult, onError, options);
  function handleResult(result) {
    unsubscribe();
    onResult(result);
  }
  return unsubscribe;
}

/** A record that moves up is in two pages until the later one has reloaded. */
function joinPages(pages) {
  const recordsById = new Map();
  for (const record of pages.flatMap((page) => page.records)) {
    if (!recordsById.has(record.id)) recordsById.set(record.id, record);
  }
  return [...recordsById.values()];
}

/**
 * Emits `{ data, collectionPath, hasMore, loadMore }` for `orderedQuery`, with one listener for each
 * page. A page's start never moves. When its last document changes, the page reloads as the range
 * that ends where the next page starts. A new record therefore changes one page, and none is skipped.
 */
export function subscribeToPages(orderedQuery, onResult, onError, options = {}) {
  const { pageSize = PAGE_SIZE, onUnconfirmed } = options;
  const pages = [];

  function emitResult() {
    const { isLoaded, cursor } = pages.at(-1);
    const { collectionPath } = pages[0];
    const hasMore = !isLoaded || cursor !== null;
    onResult({ data: joinPages(pages), collectionPath, hasMore, loadMore });
  }

  function emitUnconfirmed() {
    onUnconfirmed?.(pages.some((page) => page.isUnconfirmed));
  }

  function closePagesFrom(pageIndex) {
    pages.splice(pageIndex).forEach((page) => page.unsubscribe());
  }

  /** Replaces the page's listener. The page keeps its records until the new listener's result. */
  function listenToPage(pageIndex, endCursor) {
    const page = pages[pageIndex];
    const maxCount = endCursor ? page.records.length + MAX_RANGE_GROWTH : pageSize;

    function handleRecords({ records, collectionPath, lastDocument }) {
      const nextPage = pages[pageIndex + 1];
      const isFull = records.length === maxCount;
      if (nextPage && records.at(-1) !== page.records.at(-1)) {
        if (endCursor !== nextPage.startCursor) {
          listenToPage(pageIndex, nextPage.startCursor);
          return;
        }
        // A range that has outgrown its limit no longer reaches the next page.
        if (isFull) closePagesFrom(pageIndex + 1);
      }
      const cursor = isFull ? lastDocument : endCursor;
      Object.assign(page, { records, collectionPath, cursor, isLoaded: true });
      emitUnconfirmed();
      emitResult();
    }

    function handleUnconfirmed(isUnconfirmed) {
      page.isUnconfirmed = isUnconfirmed;
      emitUnconfirmed();
    }

    const pageQuery = query(
      orderedQuery,
      ...(page.startCursor ? [startAfter(page.startCursor)] : []),
      ...(endCursor ? [endAt(endCursor)] : []),
      limit(maxCount),
    );
    page.unsubscribe?.();
    page.unsubscribe = subscribeToRecords(pageQuery, handleRecords, onError, handleUnconfirmed);
  }

  function addPage(startCursor) {
    pages.push({ startCursor, records: [], cursor: null, isLoaded: false });
    listenToPage(pages.length - 1, null);
  }

  function loadMore() {
    const cursor = pages.at(-1)?.cursor;
    if (!cursor) return;
    // Most new records enter the first page, so it becomes a range before the first of them.
    if (pages.length === 1) listenToPage(0, cursor);
    addPage(cursor);
  }

  addPage(null);
  return () => closePagesFrom(0);
}
