import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import ListCard from "../../components/ListCard.js";
import QueryView from "../../components/QueryView.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SectionHeader from "../../components/SectionHeader.js";
import { RATE_GROUPS } from "../../domain/wages/workItems.js";
import { useActiveStaff } from "../../hooks/staff/useStaff.js";
import { combineResults } from "../../hooks/useLiveData.js";
import { usePieceRates } from "../../hooks/wages/useWages.js";
import PieceRateRow from "./PieceRateRow.js";
import WageBaseRow from "./WageBaseRow.js";

export default function WageRatesScreen() {
  const { t } = useTranslation();
  const result = combineResults({ ratesIdr: usePieceRates(), staffList: useActiveStaff() });

  return (
    <ScreenContainer title={t("wages.rates.title")}>
      <QueryView result={result} skeletonHeights={[60, 250, 250]}>
        {({ ratesIdr, staffList }) => (
          <>
            <Banner message={t("wages.rates.hint")} />
            <SectionHeader title={t("wages.rates.pieceRates")} />
            <ListCard>
              {RATE_GROUPS.map((group) => (
                <PieceRateRow key={group} group={group} ratesIdr={ratesIdr} />
              ))}
            </ListCard>
            <SectionHeader title={t("wages.rates.bases")} />
            <ListCard>
              {staffList.map((staff) => (
                <WageBaseRow key={staff.id} staff={staff} />
              ))}
            </ListCard>
          </>
        )}
      </QueryView>
    </ScreenContainer>
  );
}
