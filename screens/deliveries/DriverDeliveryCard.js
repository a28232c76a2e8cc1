import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import Divider from "../../components/Divider.js";
import ErrorText from "../../components/ErrorText.js";
import Row from "../../components/Row.js";
import SaveButton from "../../components/SaveButton.js";
import { startDelivery } from "../../data/deliveries/commands.js";
import { isBlockedByOrder } from "../../domain/deliveries/delivery.js";
import { useMutation } from "../../hooks/useMutation.js";
import BalanceBanner from "../payments/BalanceBanner.js";
import ContactActions from "./ContactActions.js";
import DeliverySummary from "./DeliverySummary.js";

/** The button of the card with `isNext` is the screen's primary action. */
export default function DriverDeliveryCard({ delivery, isNext, onComplete, onFail }) {
  const { t } = useTranslation();
  const { id: deliveryId, kind, status, balanceIdr } = delivery;
  const mutation = useMutation(startDelivery, {
    successMessage: t("drivers.statusToasts.en_route"),
  });
  const nextAction =
    status === "assigned"
      ? { icon: "bicycle", label: t("drivers.depart"), onPress: () => mutation.run({ deliveryId }) }
      : { icon: "checkmark-circle", label: t(`deliveries.done.${kind}`), onPress: onComplete };

  return (
    <Card>
      <DeliverySummary delivery={delivery} />
      <BalanceBanner balanceIdr={balanceIdr} />
      <ContactActions delivery={delivery} />
      <Divider />
      <ErrorText error={mutation.error} />
      <Row>
        <Button variant="dangerTonal" label={t("drivers.fail")} onPress={onFail} />
        <SaveButton
          fill
          variant={isNext ? "primary" : "outline"}
          mutation={mutation}
          disabled={isBlockedByOrder(delivery)}
          {...nextAction}
        />
      </Row>
    </Card>
  );
}
