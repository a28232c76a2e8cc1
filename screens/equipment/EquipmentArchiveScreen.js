import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import MachineList from "./MachineList.js";
import StockList from "./StockList.js";

export default function EquipmentArchiveScreen({ route }) {
  const { t } = useTranslation();
  const { section } = route.params;
  const List = section === "machines" ? MachineList : StockList;

  return (
    <ScreenContainer title={t(`${section}.archiveTitle`)} isScrollable={false}>
      <List
        archived
        emptyState={
          <EmptyState
            illustration="supplies"
            title={t("equipment.emptyArchiveTitle")}
            hint={t("equipment.emptyArchiveHint")}
          />
        }
      />
    </ScreenContainer>
  );
}
