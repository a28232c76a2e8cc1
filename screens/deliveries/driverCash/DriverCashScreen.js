import { useState } from "react";
import { useTranslation } from "react-i18next";
import AmountHero from "../../../components/AmountHero.js";
import Avatar from "../../../components/Avatar.js";
import Banner from "../../../components/Banner.js";
import BranchPicker from "../../../components/BranchPicker.js";
import Button from "../../../components/Button.js";
import EmptyState from "../../../components/EmptyState.js";
import ListRow from "../../../components/ListRow.js";
import QueryView from "../../../components/QueryView.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { MAX_ACCEPTED_DELIVERY_COUNT } from "../../../domain/deliveries/deliverySchemas.js";
import { groupHeldCash, sumHeldCash } from "../../../domain/deliveries/driverCash.js";
import { formatRupiah } from "../../../domain/money.js";
import { useHeldCash } from "../../../hooks/deliveries/useDeliveries.js";
import { useSession } from "../../../hooks/useSession.js";
import AcceptCashSheet from "./AcceptCashSheet.js";
import HeldCashList from "./HeldCashList.js";

export default function DriverCashScreen({ navigation }) {
  const { t } = useTranslation();
  const { selectedBranchId, getBranch } = useSession();
  const result = useHeldCash(MAX_ACCEPTED_DELIVERY_COUNT);
  const [deliveriesToAccept, setDeliveriesToAccept] = useState(null);

  function renderGroup({ id, branchId, driverName: name, deliveries, heldIdr }) {
    const details = [formatRupiah(heldIdr), selectedBranchId === null && getBranch(branchId).name];
    const driverRow = (
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={details.filter(Boolean).join(" · ")}
        action={
          <Button
            size="small"
            variant="tonal"
            label={t("driverCash.accept")}
            accessibilityLabel={t("driverCash.acceptTitle", { name })}
            onPress={() => setDeliveriesToAccept(deliveries)}
          />
        }
      />
    );
    return (
      <HeldCashList
        key={id}
        header={driverRow}
        deliveries={deliveries}
        onPress={(deliveryId) => navigation.navigate("DeliveryDetail", { deliveryId })}
      />
    );
  }

  return (
    <ScreenContainer title={t("driverCash.title")} headerActions={<BranchPicker allowsAll />}>
      <QueryView
        result={result}
        skeletonHeights={[110, 184]}
        emptyState={
          <EmptyState
            illustration="cashRegister"
            title={t("driverCash.emptyTitle")}
            hint={t("driverCash.emptyHint")}
          />
        }
      >
        {(deliveries) => (
          <>
            <AmountHero label={t("driverCash.notHandedIn")} amountIdr={sumHeldCash(deliveries)} />
            {deliveries.length === MAX_ACCEPTED_DELIVERY_COUNT && (
              <Banner
                tone="warning"
                message={t("driverCash.truncated", { maxCount: MAX_ACCEPTED_DELIVERY_COUNT })}
              />
            )}
            {groupHeldCash(deliveries).map(renderGroup)}
          </>
        )}
      </QueryView>
      {deliveriesToAccept && (
        <AcceptCashSheet
          deliveries={deliveriesToAccept}
          onClose={() => setDeliveriesToAccept(null)}
        />
      )}
    </ScreenContainer>
  );
}
