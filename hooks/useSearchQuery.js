import { useEffect, useState } from "react";
import { matchesSearchWords, parseSearchWords, toSearchToken } from "../domain/search.js";
import { useDebouncedValue } from "./useDebouncedValue.js";
import { usePaginatedQuery } from "./useLiveData.js";

// One scan loads pages until it has found this many more matches, or read this many more records.
const SCAN_MATCH_COUNT = 10;
const SCAN_RECORD_COUNT = 100;

/**
 * A usePaginatedQuery of the records that match every word of `text`, which it debounces.
 * `getParams(searchToken)` returns the params of `buildQuery`, or null to disable it; the token of
 * blank text is "". The result adds `isSearching`, and `continueSearch` after a scan that reached
 * its record limit.
 */
export function useSearchQuery(name, buildQuery, text, getParams) {
  const searchText = useDebouncedValue(text);
  const words = parseSearchWords(searchText);
  const params = getParams(toSearchToken(searchText));
  const result = usePaginatedQuery(name, buildQuery, params);
  const { data: records, hasMore, loadMore } = result;
  const matches = records?.filter((record) => matchesSearchWords(record.searchTokens, words));

  const key = JSON.stringify([params, words]);
  const [lastScanStart, setLastScanStart] = useState(null);
  const scanStart = lastScanStart?.key === key ? lastScanStart : { matchCount: 0, recordCount: 0 };
  const needsMatches = hasMore && matches.length < scanStart.matchCount + SCAN_MATCH_COUNT;
  const isScanning = needsMatches && records.length < scanStart.recordCount + SCAN_RECORD_COUNT;

  useEffect(() => {
    if (isScanning) loadMore();
  }, [isScanning, records, loadMore]);

  function startScan() {
    setLastScanStart({ key, matchCount: matches.length, recordCount: records.length });
  }

  if (words.length === 0) return { ...result, isSearching: false };
  const search = { ...result, data: matches, isSearching: true, loadMore: undefined };
  if (isScanning)
    return matches.length > 0 ? search : { ...search, data: undefined, isLoading: true };
  if (needsMatches) return { ...search, continueSearch: startScan };
  return hasMore ? { ...search, loadMore: startScan } : search;
}
