import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import GroupedList from "../../components/GroupedList.js";
import ListCard from "../../components/ListCard.js";
import SectionHeader from "../../components/SectionHeader.js";
import Sheet from "../../components/Sheet.js";

const VISIBLE_ROW_COUNT = 3;

/** Shows `children` and the first of `rows`. A sheet lists them all, since there can be thousands. */
export default function RowSection({ title, rows, renderRow, children }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const expandAction = {
    label: t("imports.seeAll", { total: rows.length }),
    onPress: () => setIsExpanded(true),
  };
  if (rows.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} action={rows.length > VISIBLE_ROW_COUNT && expandAction} />
      {children}
      <ListCard>
        {rows.slice(0, VISIBLE_ROW_COUNT).map((row) => (
          <Fragment key={row.rowNumber}>{renderRow(row)}</Fragment>
        ))}
      </ListCard>
      {isExpanded && (
        <Sheet title={title} isScrollable={false} onClose={() => setIsExpanded(false)}>
          <GroupedList
            result={{ data: rows.map((row) => ({ ...row, id: String(row.rowNumber) })) }}
            renderRow={renderRow}
          />
        </Sheet>
      )}
    </>
  );
}
