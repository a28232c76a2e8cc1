import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Button from "../../../components/Button.js";
import ListFooter from "../../../components/ListFooter.js";
import PaginatedList from "../../../components/PaginatedList.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { shiftPeriod } from "../../../domain/businessDate.js";
import { getMinSettledPeriod, listPeriods } from "../../../domain/community/duesPlan.js";
import {
  countSettledMembers,
  getMatrixPeriodRange,
  getTotalArrears,
} from "../../../domain/community/overview.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import {
  useDuesRun,
  useMemberAccounts,
  useOverview,
} from "../../../hooks/community/useCommunityRecords.js";
import { spacing } from "../../../theme/index.js";
import RunBanners from "../billing/RunBanners.js";
import BillSheet from "../bills/BillSheet.js";
import AccountListEmptyState from "../members/AccountListEmptyState.js";
import AccountListToolbar from "../members/AccountListToolbar.js";
import MemberPickerSheet from "../members/MemberPickerSheet.js";
import CsvExportButton from "../shared/CsvExportButton.js";
import MatrixHeader from "./MatrixHeader.js";
import MatrixLegend from "./MatrixLegend.js";
import MatrixRow from "./MatrixRow.js";
import { getColumnCount } from "./matrixStyles.js";

// In a shorter window, a pinned legend would leave room for fewer than five rows.
const MIN_PINNED_LEGEND_WINDOW_HEIGHT = 720;

export default function MatrixScreen({ navigation }) {
  const { t } = useTranslation();
  const { community, today, currentPeriod } = useCommunity();
  const { width, height } = useWindowDimensions();
  const columnCount = getColumnCount(width);
  const isLegendPinned = height >= MIN_PINNED_LEGEND_WINDOW_HEIGHT;
  const [lastPeriod, setLastPeriod] = useState(currentPeriod);
  const [filter, setFilter] = useState("open");
  const [searchText, setSearchText] = useState("");
  const [openedBill, setOpenedBill] = useState(null);
  const [isPickingPayer, setIsPickingPayer] = useState(false);
  const { data: overview } = useOverview();
  const { data: duesRun } = useDuesRun(currentPeriod);
  const accounts = useMemberAccounts(filter, searchText);
  const periods = listPeriods(shiftPeriod(lastPeriod, 1 - columnCount), lastPeriod);
  const hasRows = accounts.data?.length > 0;
  const legend = hasRows && <MatrixLegend />;
  const filterOptions = [
    { value: "open", label: t("common.all"), count: overview?.openAccountCount },
    {
      value: "arrears",
      label: t("community.standings.arrears"),
      count: overview && getTotalArrears(overview, today).memberCount,
    },
    {
      value: "settled",
      label: t("community.standings.settled"),
      count:
        overview && countSettledMembers(overview, getMinSettledPeriod(community, currentPeriod)),
    },
  ];

  function openPaymentForm(account) {
    setIsPickingPayer(false);
    navigation.navigate("CommunityPaymentForm", { memberId: account.id });
  }

  return (
    <ScreenContainer
      title={t("community.matrix.title")}
      isScrollable={false}
      headerActions={<CsvExportButton table="matrix" title={t("community.matrix.title")} />}
      toolbar={
        <>
          <AccountListToolbar
            searchText={searchText}
            onSearch={setSearchText}
            filterOptions={filterOptions}
            filter={filter}
            onFilter={setFilter}
          />
          {duesRun && searchText === "" && <RunBanners run={duesRun} />}
        </>
      }
      footer={
        <Button label={t("community.payments.record")} onPress={() => setIsPickingPayer(true)} />
      }
    >
      {hasRows && (
        <MatrixHeader
          periods={periods}
          range={overview && getMatrixPeriodRange(overview, community, currentPeriod)}
          onShift={(monthCount) => setLastPeriod(shiftPeriod(lastPeriod, monthCount))}
        />
      )}
      <PaginatedList
        result={accounts}
        ItemSeparatorComponent={null}
        ListFooterComponent={
          <>
            <ListFooter result={accounts} />
            {!isLegendPinned && legend}
          </>
        }
        emptyState={<AccountListEmptyState filter={filter} searchText={searchText} />}
        renderItem={({ item, index }) => (
          <MatrixRow
            account={item}
            periods={periods}
            isLast={index === accounts.data.length - 1}
            onOpenBill={setOpenedBill}
          />
        )}
      />
      {isLegendPinned && <View style={styles.pinnedLegend}>{legend}</View>}
      {openedBill && <BillSheet {...openedBill} onClose={() => setOpenedBill(null)} />}
      {isPickingPayer && (
        <MemberPickerSheet
          title={t("community.payments.pickPayer")}
          filter="open"
          onSelect={openPaymentForm}
          onClose={() => setIsPickingPayer(false)}
        />
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  pinnedLegend: { paddingHorizontal: spacing.gutter },
});
