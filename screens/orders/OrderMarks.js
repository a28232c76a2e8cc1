import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Icon from "../../components/Icon.js";

/** The icons that set an order apart in a list. */
export default function OrderMarks({ order }) {
  const { t } = useTranslation();
  const isFast = order.lines.some(({ speed }) => speed !== "regular");
  const marks = [
    isFast && { icon: "flash", tone: "warning", label: t("orderList.express") },
    order.delivery && { icon: "bicycle", tone: "aqua", label: t("orders.badges.delivery") },
  ];

  return marks.filter(Boolean).map(({ icon, tone, label }) => (
    <View key={icon} role="img" aria-label={label}>
      <Icon name={icon} size={14} tone={tone} />
    </View>
  ));
}
