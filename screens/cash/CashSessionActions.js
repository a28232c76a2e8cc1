import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ShortcutGrid from "../../components/ShortcutGrid.js";
import CashMovementSheet from "./CashMovementSheet.js";
import { MOVEMENT_TILES } from "./MovementRow.js";

export default function CashSessionActions({ cashSession }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [movementDirection, setMovementDirection] = useState(null);
  const shortcuts = [
    ...Object.entries(MOVEMENT_TILES).map(([direction, tile]) => ({
      ...tile,
      label: t(`cashMovements.${direction}.title`),
      onPress: () => setMovementDirection(direction),
    })),
    {
      label: t("expenses.singular"),
      icon: "cart-outline",
      tone: "warning",
      onPress: () => navigation.navigate("ExpenseForm", { branchId: cashSession.branchId }),
    },
    {
      label: t("cashSession.closeShortcut"),
      icon: "lock-closed-outline",
      tone: "primary",
      onPress: () => navigation.navigate("CloseCashSession", { sessionId: cashSession.id }),
    },
  ];

  return (
    <>
      <ShortcutGrid shortcuts={shortcuts} />
      {movementDirection && (
        <CashMovementSheet
          cashSession={cashSession}
          direction={movementDirection}
          onClose={() => setMovementDirection(null)}
        />
      )}
    </>
  );
}
