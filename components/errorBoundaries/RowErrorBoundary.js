import { useTranslation } from "react-i18next";
import Card from "../Card.js";
import IconTile from "../IconTile.js";
import ListRow from "../ListRow.js";
import ErrorBoundary from "./ErrorBoundary.js";

function RowFallback({ isCard }) {
  const { t } = useTranslation();
  const row = (
    <ListRow
      leading={<IconTile icon="alert-circle-outline" tone="warning" />}
      title={t("states.rowErrorTitle")}
      subtitle={t("states.rowErrorHint")}
    />
  );
  return isCard ? <Card>{row}</Card> : row;
}

// A boundary catches only the errors of its descendants, so `renderRow` runs in one.
function RowContent({ renderRow }) {
  return renderRow();
}

/**
 * Shows `renderRow()`, or a notice if it throws. It renders the row again when `item` changes,
 * because the record was repaired or the list recycled the cell. `isCard` frames the notice.
 */
export default function RowErrorBoundary({ item, isCard = false, renderRow }) {
  return (
    <ErrorBoundary
      source="row"
      resetKey={item}
      renderFallback={() => <RowFallback isCard={isCard} />}
    >
      <RowContent renderRow={renderRow} />
    </ErrorBoundary>
  );
}
