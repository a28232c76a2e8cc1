import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/EmptyState.js";
import NoMatchState from "../../../components/NoMatchState.js";
import PaginatedList from "../../../components/PaginatedList.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import SegmentedControl from "../../../components/SegmentedControl.js";
import { useCheckouts } from "../../../hooks/marketplace/useCheckouts.js";
import CheckoutCard from "./CheckoutCard.js";

const PARTY_FILTERS = {
  buyer: ["all", "pending", "paid"],
  seller: ["all", "unshipped", "flagged"],
};

/** Purchase history for the `party` "buyer", and the sales list for "seller". */
export default function CheckoutListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { party, initialFilter = "all" } = route.params;
  const [filter, setFilter] = useState(initialFilter);
  const checkouts = useCheckouts(party, filter);
  const filterOptions = PARTY_FILTERS[party].map((value) => ({
    value,
    label: t(`checkouts.filters.${value}`),
  }));
  const emptyActions = {
    buyer: {
      label: t("marketplace.browse"),
      icon: "storefront-outline",
      onPress: () => navigation.popTo("Marketplace"),
    },
    seller: { label: t("listings.add"), onPress: () => navigation.navigate("ListingList") },
  };

  return (
    <ScreenContainer
      title={t(`checkouts.${party}.title`)}
      isScrollable={false}
      toolbar={<SegmentedControl options={filterOptions} value={filter} onChange={setFilter} />}
    >
      <PaginatedList
        result={checkouts}
        skeletonHeights={[140, 140, 140]}
        emptyState={
          filter === "all" ? (
            <EmptyState
              illustration="receipt"
              title={t(`checkouts.${party}.emptyTitle`)}
              hint={t(`checkouts.${party}.emptyHint`)}
              action={emptyActions[party]}
            />
          ) : (
            <NoMatchState isSearching={false} />
          )
        }
        renderItem={({ item }) => <CheckoutCard checkout={item} party={party} />}
      />
    </ScreenContainer>
  );
}
