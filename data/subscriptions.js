// A subscription emits only results that the server has confirmed. It calls
// `options.onUnconfirmed(isUnconfirmed)` when it starts or stops waiting for that confirmation.
import { limit, onSnapshot, query, startAfter } from "firebase/firestore";
import { toRecord } from "../domain/record.js";

export const PAGE_SIZE = 25;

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

/** Emits `{ data }`: the record, or null once the server confirms that the document is missing. */
export function subscribeToDocument(reference, onResult, onError, { onUnconfirmed } = {}) {
  let emittedJson;
  function handleSnapshot(snapshot) {
    if (snapshot.metadata.fromCache) return;
    const record = toRecord(snapshot);
    const json = JSON.stringify(record);
    if (json === emittedJson) return;
    emittedJson = json;
    onResult({ data: record });
  }
  return subscribeToSnapshots(reference, handleSnapshot, onError, onUnconfirmed);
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
    onRecords(
      documents.map(({ ref }) => recordsByPath.get(ref.path)),
      documents.at(-1),
    );
  }
  return subscribeToSnapshots(recordQuery, handleSnapshot, onError, onUnconfirmed);
}

/** Emits `{ data }`: the records of `boundedQuery`, which must have its own limit. */
export function subscribeToQuery(boundedQuery, onResult, onError, { onUnconfirmed } = {}) {
  return subscribeToRecords(boundedQuery, (data) => onResult({ data }), onError, onUnconfirmed);
}

/**
 * Emits `{ data, hasMore, loadMore }` for `orderedQuery`, with one listener for each page. When a
 * page's last document changes, the next page restarts after it, so no record is skipped.
 */
export function subscribeToPages(orderedQuery, onResult, onError, options = {}) {
  const { pageSize = PAGE_SIZE, onUnconfirmed } = options;
  const pages = [];

  function emitResult() {
    const records = pages.flatMap((page) => page.records);
    const data = [...new Map(records.map((record) => [record.id, record])).values()];
    const lastPage = pages.at(-1);
    onResult({ data, hasMore: !lastPage.isLoaded || lastPage.cursor !== null, loadMore });
  }

  function emitUnconfirmed() {
    onUnconfirmed?.(pages.some((page) => page.isUnconfirmed));
  }

  function closePagesFrom(pageIndex) {
    pages.splice(pageIndex).forEach((page) => page.unsubscribe());
  }

  function openPage(pageIndex) {
    pages[pageIndex]?.unsubscribe();
    const page = { records: pages[pageIndex]?.records ?? [], cursor: null, isLoaded: false };
    pages[pageIndex] = page;

    function handleRecords(records, lastDocument) {
      const hasNewCursor = records.at(-1) !== page.records.at(-1);
      page.records = records;
      page.cursor = records.length === pageSize ? lastDocument : null;
      page.isLoaded = true;
      if (!page.cursor) closePagesFrom(pageIndex + 1);
      else if (hasNewCursor && pages[pageIndex + 1]) openPage(pageIndex + 1);
      emitUnconfirmed();
      emitResult();
    }

    function handleUnconfirmed(isUnconfirmed) {
      page.isUnconfirmed = isUnconfirmed;
      emitUnconfirmed();
    }

    const start = pageIndex === 0 ? [] : [startAfter(pages[pageIndex - 1].cursor)];
    const pageQuery = query(orderedQuery, ...start, limit(pageSize));
    page.unsubscribe = subscribeToRecords(pageQuery, handleRecords, onError, handleUnconfirmed);
  }

  function loadMore() {
    if (pages.at(-1)?.cursor) openPage(pages.length);
  }

  openPage(0);
  return () => closePagesFrom(0);
}
