import { useState } from "react";
import { useTranslation } from "react-i18next";
import PhotoGrid from "../../../components/camera/PhotoGrid.js";
import OfflineBanner from "../../../components/OfflineBanner.js";
import Sheet from "../../../components/Sheet.js";
import Text from "../../../components/Text.js";
import { addOrderPhotos } from "../../../data/orders/orderWorkflows.js";
import { MAX_ORDER_PHOTO_COUNT } from "../../../domain/orders/order.js";
import { canChangeOrder } from "../../../domain/orders/orderAccess.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSession } from "../../../hooks/useSession.js";
import SaveStatusBanner from "../SaveStatusBanner.js";

export default function PhotoSheet({ order, onClose }) {
  const { t } = useTranslation();
  const canAddPhotos = canChangeOrder(useSession().staff, order);
  const [addedPhotos, setAddedPhotos] = useState([]);
  const addPhotos = useMutation(addOrderPhotos);
  // A save can resolve before the order's listener delivers the new path.
  const localPhotos = addedPhotos.filter(
    ({ id }) => !order.photoPaths.some((path) => path.endsWith(id)),
  );
  const photos = [...order.photoPaths.map((path) => ({ path })), ...localPhotos];

  function savePhotos(newPhotos) {
    setAddedPhotos(newPhotos);
    addPhotos.run({ orderId: order.id, photos: newPhotos });
  }

  const canCapture = canAddPhotos && !addPhotos.isPending && !addPhotos.isDisabled;

  return (
    <Sheet
      title={t("orders.photos.title")}
      isBusy={addPhotos.isPending}
      hasUnsavedChanges={localPhotos.length > 0 && !addPhotos.isSuccess}
      onClose={onClose}
    >
      <OfflineBanner />
      <PhotoGrid
        photos={photos}
        maxCount={canCapture ? MAX_ORDER_PHOTO_COUNT : 0}
        onAdd={(photo) => savePhotos([...localPhotos, photo])}
      />
      {photos.length === 0 && (
        <Text variant="caption" tone="secondary">
          {t("orders.photos.hint")}
        </Text>
      )}
      <SaveStatusBanner
        mutation={addPhotos}
        pendingTitle={t("orders.photos.saving")}
        errorTitle={t("orders.photos.failed")}
        onRetry={() => savePhotos(localPhotos)}
      />
    </Sheet>
  );
}
