import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import PhotoGrid from "../../../components/camera/PhotoGrid.js";
import Sheet from "../../../components/Sheet.js";
import Text from "../../../components/Text.js";
import { MAX_ORDER_PHOTO_COUNT } from "../../../domain/orders/order.js";
import OptionTile from "./OptionTile.js";

export default function PhotosOption({ photos, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const summary = photos.length > 0 && t("orders.photos.count", { count: photos.length });

  return (
    <>
      <OptionTile
        icon="camera-outline"
        title={summary || t("orders.form.options.photos")}
        accessibilityLabel={t("orders.photos.title")}
        summary={summary}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t("orders.photos.title")}
          footer={<Button label={t("common.done")} onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <Text tone="secondary">{t("orders.photos.hint")}</Text>
          <PhotoGrid
            photos={photos}
            maxCount={MAX_ORDER_PHOTO_COUNT}
            onAdd={(photo) => onChange({ photos: [...photos, photo] })}
            onRemove={(photo) => onChange({ photos: photos.filter(({ id }) => id !== photo.id) })}
          />
        </Sheet>
      )}
    </>
  );
}
