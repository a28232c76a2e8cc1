import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import ErrorText from "../../components/ErrorText.js";
import ListCard from "../../components/ListCard.js";
import OfflineBanner from "../../components/OfflineBanner.js";
import QueryView from "../../components/QueryView.js";
import Sheet from "../../components/Sheet.js";
import Text from "../../components/Text.js";
import { assignDelivery } from "../../data/deliveries/commands.js";
import { useDrivers } from "../../hooks/deliveries/useDrivers.js";
import { useMutation } from "../../hooks/useMutation.js";
import { colors } from "../../theme/index.js";
import DriverRow from "./DriverRow.js";
import NoDriverState from "./NoDriverState.js";

function sortBranchFirst(drivers, branchId) {
  return [
    ...drivers.filter((driver) => driver.branchId === branchId),
    ...drivers.filter((driver) => driver.branchId !== branchId),
  ];
}

export default function AssignDriverSheet({ delivery, onClose }) {
  const { t } = useTranslation();
  const drivers = useDrivers();
  const mutation = useMutation(assignDelivery, {
    successMessage: t("deliveries.assigned"),
    onSuccess: onClose,
  });
  const isDisabled = mutation.isDisabled || mutation.isPending;

  return (
    <Sheet
      title={t("deliveries.chooseDriver")}
      headerRight={mutation.isPending && <ActivityIndicator color={colors.primary} />}
      isBusy={mutation.isPending}
      onClose={onClose}
    >
      <OfflineBanner />
      <Text
        tone="secondary"
        numberOfLines={2}
      >{`${delivery.customerName} · ${delivery.address}`}</Text>
      <ErrorText error={mutation.error} />
      <QueryView
        result={drivers}
        skeletonHeights={[72, 72]}
        emptyState={<NoDriverState onNavigate={onClose} />}
      >
        {(records) => (
          <ListCard>
            {sortBranchFirst(records, delivery.branchId).map((driver) => (
              <DriverRow
                key={driver.id}
                driver={driver}
                disabled={isDisabled}
                onPress={() => mutation.run({ deliveryId: delivery.id, driverId: driver.id })}
              />
            ))}
          </ListCard>
        )}
      </QueryView>
    </Sheet>
  );
}
