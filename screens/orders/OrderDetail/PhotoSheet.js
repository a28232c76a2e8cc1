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
  const [unsavedPhotos, setUnsavedPhotos] = useState([]);
  const addPhotos = useMutation(addOrderPhotos, { onSuccess: () => setUnsavedPhotos([]) });
  const photos = [
    ...order.photoPaths.map((path) => ({ path })),
    ...unsavedPhotos.filter(({ id }) => !order.photoPaths.some((path) => path.endsWith(id))),
  ];

  function savePhotos(newPhotos) {
    setUnsavedPhotos(newPhotos);
    addPhotos.run({ orderId: order.id, photos: newPhotos });
  }

  const canCapture = canAddPhotos && !addPhotos.isPending && !addPhotos.isDisabled;

  return (
    <Sheet
      title={t("orders.photos.title")}
      isBusy={addPhotos.isPending}
      hasUnsavedChanges={unsavedPhotos.length > 0}
      onClose={onClose}
    >
      <OfflineBanner />
      <PhotoGrid
        photos={photos}
        maxCount={canCapture ? MAX_ORDER_PHOTO_COUNT : 0}
        onAdd={(photo) => savePhotos([...unsavedPhotos, photo])}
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
        onRetry={() => savePhotos(unsavedPhotos)}
      />
    </Sheet>
  );
}
