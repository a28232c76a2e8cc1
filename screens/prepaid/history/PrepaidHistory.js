import { useTranslation } from "react-i18next";
import AmountHero from "../../../components/AmountHero.js";
import Button from "../../../components/Button.js";
import EmptySection from "../../../components/EmptySection.js";
import GroupedList from "../../../components/GroupedList.js";
import Row from "../../../components/Row.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import SectionHeader from "../../../components/SectionHeader.js";
import { getBalances } from "../../../domain/prepaid/balances.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { usePrepaidLedger } from "../../../hooks/prepaid/usePrepaid.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useHasRole } from "../../../hooks/useSession.js";
import { usePrepaidSale } from "../sale/usePrepaidSale.js";
import CustomerPackageList from "./CustomerPackageList.js";
import DepositMenu from "./DepositMenu.js";
import PrepaidEntryRow from "./PrepaidEntryRow.js";

export default function PrepaidHistory({ customer }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const isOwner = useHasRole(OWNER_ROLES);
  const entries = usePrepaidLedger(customer.id);
  const sale = usePrepaidSale(customer);
  const { depositIdr, bonusIdr } = getBalances(customer);

  return (
    <ScreenContainer
      title={t("prepaid.title")}
      isScrollable={false}
      headerActions={isOwner && <DepositMenu customer={customer} />}
      footer={
        !customer.deleted && (
          <Row>
            <Button
              fill
              variant="outline"
              label={t("prepaid.sell.action")}
              onPress={sale.openPackages}
            />
            <Button fill label={t("prepaid.topUp.action")} onPress={sale.openTopUp} />
          </Row>
        )
      }
    >
      <GroupedList
        result={entries}
        header={
          <>
            <AmountHero
              label={t("prepaid.history.depositOf", { name: customer.name })}
              amountIdr={depositIdr}
              caption={bonusIdr > 0 && t("prepaid.includesBonus", { bonusIdr })}
            />
            <CustomerPackageList customer={customer} canCorrect={isOwner} />
            <SectionHeader title={t("prepaid.history.title")} />
          </>
        }
        skeletonHeights={[190]}
        emptyState={
          <EmptySection
            illustration="receipt"
            title={t("prepaid.history.emptyTitle")}
            hint={t("prepaid.history.emptyHint")}
          />
        }
        getGroupTitle={({ createdAt }) => formatRelativeDay(createdAt)}
        renderRow={(entry) => <PrepaidEntryRow entry={entry} />}
      />
      {sale.sheet}
    </ScreenContainer>
  );
}
