import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/EmptyState.js";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import PaginatedList from "../../../components/PaginatedList.js";
import SaveButton from "../../../components/SaveButton.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { unhideSeller } from "../../../data/marketplace/hiddenSellers.js";
import { useHiddenSellers } from "../../../hooks/marketplace/useProducts.js";
import { useErrorToast } from "../../../hooks/useErrorMessage.js";
import { useMutation } from "../../../hooks/useMutation.js";

function HiddenSellerCard({ seller: { id, sellerName } }) {
  const { t } = useTranslation();
  const mutation = useMutation(unhideSeller, {
    successMessage: t("hiddenSellers.unhidden", { sellerName }),
    onError: useErrorToast(),
  });

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="storefront-outline" tone="neutral" />}
        title={sellerName}
        action={
          <SaveButton
            mutation={mutation}
            size="small"
            variant="tonal"
            label={t("hiddenSellers.unhide")}
            accessibilityLabel={t("hiddenSellers.unhideSeller", { sellerName })}
            onPress={() => mutation.run(id)}
          />
        }
      />
    </ListCard>
  );
}

export default function HiddenSellerListScreen() {
  const { t } = useTranslation();
  const hiddenSellers = useHiddenSellers();

  return (
    <ScreenContainer title={t("hiddenSellers.title")} isScrollable={false}>
      <PaginatedList
        result={hiddenSellers}
        emptyState={
          <EmptyState
            illustration="store"
            title={t("hiddenSellers.emptyTitle")}
            hint={t("hiddenSellers.emptyHint")}
          />
        }
        renderItem={({ item }) => <HiddenSellerCard seller={item} />}
      />
    </ScreenContainer>
  );
}
