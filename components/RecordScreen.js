import { ScreenCachedAtContext } from "./CachedNotice.js";
import QueryView from "./QueryView.js";
import ScreenContainer from "./ScreenContainer.js";

/** Shows `result`'s loading, error or missing state; then `children(data)` renders the whole screen. */
export default function RecordScreen({
  title,
  result,
  skeletonHeights = [100, 190, 130],
  children,
}) {
  return (
    <ScreenCachedAtContext value={result.cachedAt}>
      {result.data ? (
        children(result.data)
      ) : (
        <ScreenContainer title={title}>
          <QueryView result={result} skeletonHeights={skeletonHeights} />
        </ScreenContainer>
      )}
    </ScreenCachedAtContext>
  );
}
