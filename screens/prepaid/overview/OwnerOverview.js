import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import AmountHero from "../../../components/AmountHero.js";
import Illustration from "../../../components/Illustration.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import { sumBy } from "../../../domain/collections.js";
import { useLiabilities } from "../../../hooks/prepaid/usePrepaid.js";
import { useSession } from "../../../hooks/useSession.js";

export default function OwnerOverview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { business } = useSession();
  const { data: liabilities, error } = useLiabilities();

  return (
    <>
      {business.hasPrepaid && (
        <AmountHero
          label={t("prepaid.report.owed")}
          amountIdr={liabilities && sumBy(liabilities, ({ amountIdr }) => amountIdr)}
          error={error}
          figures={liabilities?.map(({ id, amountIdr }) => ({
            label: t(`prepaid.report.rows.${id}`),
            amountIdr,
          }))}
        />
      )}
      <ListCard>
        <ListRow
          aria-label={t("packages.title")}
          leading={<Illustration name="package" />}
          title={t("packages.title")}
          subtitle={t("packages.hint")}
          onPress={() => navigation.navigate("PackageList")}
        />
      </ListCard>
    </>
  );
}
