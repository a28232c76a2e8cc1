import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import GroupedList from "../../components/GroupedList.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import WhatsAppStepper from "../../components/WhatsAppStepper.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { usePrepaidCustomers } from "../../hooks/prepaid/usePrepaid.js";
import { useNow } from "../../hooks/useNow.js";
import { useHasRole } from "../../hooks/useSession.js";
import OwnerOverview from "./overview/OwnerOverview.js";
import PrepaidCustomerRow from "./overview/PrepaidCustomerRow.js";
import { usePackageReminder } from "./overview/usePackageReminder.js";

const FILTERS = ["all", "nearlyUsed", "expiring"];

export default function PrepaidScreen() {
  const { t } = useTranslation();
  const isOwner = useHasRole(OWNER_ROLES);
  const now = useNow();
  const [filter, setFilter] = useState("all");
  const customers = usePrepaidCustomers(filter, now);
  const reminder = usePackageReminder(filter, now);
  const canRemind = filter !== "all" && customers.data?.length > 0;

  return (
    <ScreenContainer
      title={t("prepaid.title")}
      isScrollable={false}
      toolbar={
        <SegmentedControl
          options={FILTERS.map((value) => ({ value, label: t(`prepaid.filters.${value}.label`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
      footer={
        canRemind && (
          <WhatsAppStepper
            key={filter}
            result={customers}
            needsDraft={reminder.needsDraft}
            mutation={reminder.mutation}
            finishedTitle={t("prepaid.noMoreDrafts")}
            onOpen={reminder.openDraft}
          />
        )
      }
    >
      <GroupedList
        result={customers}
        header={isOwner && filter === "all" && <OwnerOverview />}
        skeletonHeights={[260]}
        emptyState={
          <EmptyState
            illustration={filter === "all" ? "wallet" : "package"}
            title={t(`prepaid.filters.${filter}.emptyTitle`)}
            hint={t(`prepaid.filters.${filter}.emptyHint`)}
          />
        }
        renderRow={(customer) => (
          <PrepaidCustomerRow
            customer={customer}
            filter={filter}
            now={now}
            onRemind={canRemind ? reminder.openDraft : null}
          />
        )}
      />
    </ScreenContainer>
  );
}
