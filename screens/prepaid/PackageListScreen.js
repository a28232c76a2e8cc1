import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import GroupedList from "../../components/GroupedList.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import { usePackages } from "../../hooks/prepaid/usePrepaid.js";
import PackageRow from "./catalog/PackageRow.js";

const TABS = ["active", "archived"];

export default function PackageListScreen({ navigation }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState("active");
  const packages = usePackages({ archived: tab === "archived" });

  function openForm(packageId) {
    navigation.navigate("PackageForm", { packageId });
  }

  return (
    <ScreenContainer
      title={t("packages.title")}
      isScrollable={false}
      toolbar={
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`packages.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
      footer={<Button icon="add" label={t("packages.add")} onPress={() => openForm(null)} />}
    >
      <GroupedList
        result={packages}
        skeletonHeights={[190, 130]}
        getGroupTitle={({ kind }) => t(`packages.kinds.${kind}`)}
        emptyState={
          <EmptyState
            illustration="package"
            title={t(`packages.empty.${tab}.title`)}
            hint={t(`packages.empty.${tab}.hint`)}
          />
        }
        renderRow={(catalogPackage) => (
          <PackageRow catalogPackage={catalogPackage} onPress={() => openForm(catalogPackage.id)} />
        )}
      />
    </ScreenContainer>
  );
}
