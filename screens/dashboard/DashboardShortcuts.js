import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import ShortcutGrid from "../../components/ShortcutGrid.js";
import { useSession } from "../../hooks/useSession.js";
import { MENU_SECTIONS } from "../menu/menuSections.js";

const MENU_ENTRIES = MENU_SECTIONS.flatMap(({ entries }) => entries);
const SHORTCUT_TONES = ["primary", "warning", "success", "aqua"];
const ROLE_ROUTE_NAMES = {
  owner: ["CustomerList", "ExpenseList", "Reports", "DeliveryList"],
  cashier: ["CustomerList", "ExpenseList", "Attendance", "DeliveryList"],
  operator: ["Equipment", "TransferList", "Attendance"],
};

function DashboardShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useSession().staff;
  const menuShortcuts = ROLE_ROUTE_NAMES[role].map((routeName, index) => ({
    label: t(`menu.entries.${routeName}`),
    icon: MENU_ENTRIES.find((entry) => entry.routeName === routeName).icon,
    tone: SHORTCUT_TONES[index],
    onPress: () => navigation.navigate(routeName),
  }));
  const overdueShortcut = {
    label: t("dashboard.overdueOrders"),
    icon: "alarm-outline",
    tone: "danger",
    onPress: () => navigation.navigate("OrderList", { status: "overdue" }),
  };

  return <ShortcutGrid shortcuts={[...menuShortcuts, role === "operator" && overdueShortcut]} />;
}

export default memo(DashboardShortcuts);
