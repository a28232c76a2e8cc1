import { useState } from "react";
import { useTranslation } from "react-i18next";
import BranchPicker from "../../components/BranchPicker.js";
import Column from "../../components/Column.js";
import EmptyState from "../../components/EmptyState.js";
import IconButton from "../../components/IconButton.js";
import Row from "../../components/Row.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import MachineFormSheet from "./MachineFormSheet.js";
import MachineList from "./MachineList.js";
import StockItemFormSheet from "./StockItemFormSheet.js";
import StockList from "./StockList.js";

export default function EquipmentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const section = route.params?.section ?? "machines";
  const [List, AddSheet] =
    section === "machines" ? [MachineList, MachineFormSheet] : [StockList, StockItemFormSheet];
  const addAction = { label: t(`${section}.add`), onPress: () => setIsAdding(true) };
  const sectionOptions = [
    { value: "machines", label: t("machines.title") },
    { value: "stock", label: t("stock.title") },
  ];

  return (
    <ScreenContainer
      title={t("equipment.title")}
      isScrollable={false}
      headerActions={
        <>
          <IconButton
            icon="archive-outline"
            label={t(`${section}.archiveTitle`)}
            onPress={() => navigation.navigate("EquipmentArchive", { section })}
          />
          <IconButton icon="add" {...addAction} />
        </>
      }
      toolbar={
        <Row>
          <Column fill>
            <SegmentedControl
              options={sectionOptions}
              value={section}
              onChange={(value) => navigation.setParams({ section: value })}
            />
          </Column>
          <BranchPicker allowsAll />
        </Row>
      }
    >
      <List
        emptyState={
          <EmptyState
            illustration={section === "machines" ? "washer" : "supplies"}
            title={t(`${section}.emptyTitle`)}
            hint={t(`${section}.emptyHint`)}
            action={addAction}
          />
        }
      />
      {isAdding && <AddSheet onClose={() => setIsAdding(false)} />}
    </ScreenContainer>
  );
}
