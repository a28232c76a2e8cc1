import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState.js";
import GroupedList from "../../components/GroupedList.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import { INACTIVE_DAY_COUNTS } from "../../domain/customers/inactiveCustomers.js";
import { useInactiveCustomers } from "../../hooks/customers/useInactiveCustomers.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import CustomerVisitRow from "./CustomerVisitRow.js";
import GreetingStepper from "./GreetingStepper.js";

export default function InactiveCustomerScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [dayCount, setDayCount] = useState(INACTIVE_DAY_COUNTS[0]);
  const customers = useInactiveCustomers(dayCount);
  const options = INACTIVE_DAY_COUNTS.map((value) => ({
    value,
    label: t("customers.inactive.days", { dayCount: value }),
  }));

  function renderRow(customer) {
    const { id: customerId, lastGreetedAt } = customer;
    return (
      <CustomerVisitRow
        customer={customer}
        noteTone="success"
        note={
          lastGreetedAt &&
          t("customers.inactive.greeted", { date: formatDate(lastGreetedAt, "dayMonth") })
        }
        onPress={() => navigation.navigate("CustomerDetail", { customerId })}
      />
    );
  }

  return (
    <ScreenContainer
      title={t("customers.inactive.title")}
      isScrollable={false}
      toolbar={<SegmentedControl options={options} value={dayCount} onChange={setDayCount} />}
      footer={customers.data?.length > 0 && <GreetingStepper customers={customers} />}
    >
      <GroupedList
        result={customers}
        emptyState={
          <EmptyState
            illustration="people"
            title={t("customers.inactive.emptyTitle")}
            hint={t("customers.inactive.emptyHint", { dayCount })}
          />
        }
        renderRow={renderRow}
      />
    </ScreenContainer>
  );
}
