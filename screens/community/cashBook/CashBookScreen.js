import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import EmptySection from "../../../components/EmptySection.js";
import GroupedList from "../../../components/GroupedList.js";
import RecordScreen from "../../../components/RecordScreen.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { useCashBook, useCashEntries } from "../../../hooks/community/useCommunityRecords.js";
import CsvExportButton from "../shared/CsvExportButton.js";
import CashBookSummary from "./CashBookSummary.js";
import CashEntryRow from "./CashEntryRow.js";
import CashEntrySheet from "./CashEntrySheet.js";

export default function CashBookScreen({ navigation }) {
  const { t } = useTranslation();
  const { isAdmin, currentPeriod } = useCommunity();
  const { formatPeriod } = useCommunityFormatters();
  const [period, setPeriod] = useState(currentPeriod);
  const [openedEntry, setOpenedEntry] = useState(null);
  const result = useCashBook();
  const entries = useCashEntries(period);
  const title = t("community.cashBook.title");

  return (
    <RecordScreen title={title} result={result}>
      {(cashBook) => (
        <ScreenContainer
          title={title}
          isScrollable={false}
          headerActions={<CsvExportButton table="cashBook" title={title} />}
          footer={
            isAdmin && (
              <Button
                icon="add"
                label={t("community.cashEntry.add")}
                onPress={() => navigation.navigate("CommunityCashEntryForm")}
              />
            )
          }
        >
          <GroupedList
            result={entries}
            header={
              <CashBookSummary cashBook={cashBook} period={period} onChangePeriod={setPeriod} />
            }
            emptyState={
              <EmptySection
                illustration="wallet"
                title={t("community.cashBook.emptyTitle")}
                hint={t("community.cashBook.emptyHint")}
              />
            }
            getGroupTitle={(entry) => formatPeriod(entry.date, "weekdayDate")}
            renderRow={(entry) => (
              <CashEntryRow entry={entry} onPress={() => setOpenedEntry(entry)} />
            )}
          />
          {openedEntry && (
            <CashEntrySheet entry={openedEntry} onClose={() => setOpenedEntry(null)} />
          )}
        </ScreenContainer>
      )}
    </RecordScreen>
  );
}
