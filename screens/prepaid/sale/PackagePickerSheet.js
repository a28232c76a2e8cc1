import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/EmptyState.js";
import ListCard from "../../../components/ListCard.js";
import QueryView from "../../../components/QueryView.js";
import Sheet from "../../../components/Sheet.js";
import Text from "../../../components/Text.js";
import { PACKAGE_KINDS } from "../../../domain/prepaid/catalogPackage.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { usePackages } from "../../../hooks/prepaid/usePrepaid.js";
import { useHasRole } from "../../../hooks/useSession.js";
import PackageRow from "../catalog/PackageRow.js";

function sortByKind(packages) {
  return PACKAGE_KINDS.flatMap((kind) => packages.filter((other) => other.kind === kind));
}

export default function PackagePickerSheet({ customer, onChoose, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useHasRole(OWNER_ROLES);

  function addPackage() {
    onClose();
    navigation.navigate("PackageForm", { packageId: null });
  }

  return (
    <Sheet title={t("prepaid.sell.action")} onClose={onClose}>
      <QueryView
        result={usePackages()}
        skeletonHeights={[190]}
        emptyState={
          <EmptyState
            illustration="package"
            title={t("packages.empty.active.title")}
            hint={isOwner ? t("packages.empty.active.hint") : t("packages.askOwner")}
            action={isOwner && { label: t("packages.add"), onPress: addPackage }}
          />
        }
      >
        {(packages) => (
          <>
            <Text tone="secondary">{t("prepaid.sell.hint", { name: customer.name })}</Text>
            <ListCard>
              {sortByKind(packages).map((catalogPackage) => (
                <PackageRow
                  key={catalogPackage.id}
                  catalogPackage={catalogPackage}
                  onPress={() => onChoose(catalogPackage)}
                />
              ))}
            </ListCard>
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
