import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";

export default function WeighButton({ order, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      label={t("weighing.weigh")}
      onPress={() => navigation.navigate("WeighOrder", { orderId: order.id })}
      {...buttonProps}
    />
  );
}
