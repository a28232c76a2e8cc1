import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import ReceivablesByAge from "./ReceivablesByAge.js";
import ReceivablesByCustomer from "./ReceivablesByCustomer.js";
import ReceivableTotalHero from "./ReceivableTotalHero.js";

const LISTS = { customer: ReceivablesByCustomer, age: ReceivablesByAge };

export default function ReceivableListScreen() {
  const { t } = useTranslation();
  const [grouping, setGrouping] = useState("customer");
  const ReceivableList = LISTS[grouping];
  const groupingOptions = Object.keys(LISTS).map((value) => ({
    value,
    label: t(`receivables.groupings.${value}`),
  }));

  return (
    <ScreenContainer
      title={t("receivables.title")}
      isScrollable={false}
      toolbar={
        <>
          <ReceivableTotalHero />
          <SegmentedControl options={groupingOptions} value={grouping} onChange={setGrouping} />
        </>
      }
    >
      <ReceivableList
        emptyState={
          <EmptyState
            illustration="wallet"
            tone="success"
            title={t("receivables.emptyTitle")}
            hint={t("receivables.emptyHint")}
          />
        }
      />
    </ScreenContainer>
  );
}
