import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import TextButton from "../../components/TextButton.js";

/** Explains why the user cannot void `expense` here. */
export default function ExpenseLockNotice({ expense: { payslipId } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Banner
      tone="neutral"
      icon="lock-closed-outline"
      message={payslipId ? t("expenses.payslipHint") : t("errors.expense/not-voidable")}
      action={
        payslipId && (
          <TextButton
            label={t("wages.payslip.title")}
            onPress={() => navigation.navigate("PayslipDetail", { payslipId })}
          />
        )
      }
    />
  );
}
