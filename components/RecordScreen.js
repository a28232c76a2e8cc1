import QueryView from "./QueryView.js";
import ScreenContainer from "./ScreenContainer.js";

/** Shows `result`'s loading, error or missing state; then `children(data)` renders the whole screen. */
export default function RecordScreen({
  title,
  result,
  skeletonHeights = [100, 190, 130],
  children,
}) {
  if (result.data) return children(result.data);

  return (
    <ScreenContainer title={title}>
      <QueryView result={result} skeletonHeights={skeletonHeights} />
    </ScreenContainer>
  );
}
