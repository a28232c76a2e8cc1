import { useState } from "react";
import { useTranslation } from "react-i18next";
import ErrorText from "../../../components/ErrorText.js";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import Sheet from "../../../components/Sheet.js";
import Text from "../../../components/Text.js";
import { sumHeldCash } from "../../../domain/deliveries/driverCash.js";
import { formatRupiah } from "../../../domain/money.js";
import { useOwnHeldCash } from "../../../hooks/deliveries/useDeliveries.js";
import HeldCashList from "./HeldCashList.js";

/** The cash that the signed-in driver has yet to hand in. */
export default function OwnHeldCashCard() {
  const { t } = useTranslation();
  const { data: deliveries = [], error } = useOwnHeldCash();
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen && deliveries.length === 0) setIsOpen(false);
  if (deliveries.length === 0) return <ErrorText error={error} />;
  const totalText = formatRupiah(sumHeldCash(deliveries));

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="cash-outline" tone="success" />}
          title={t("driverCash.ownTitle")}
          subtitle={t("driverCash.deliveryCount", { count: deliveries.length })}
          value={totalText}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <Sheet
          title={t("driverCash.ownTitle")}
          headerRight={
            <Text variant="title" tone="primary">
              {totalText}
            </Text>
          }
          onClose={() => setIsOpen(false)}
        >
          <HeldCashList deliveries={deliveries} />
        </Sheet>
      )}
    </>
  );
}
