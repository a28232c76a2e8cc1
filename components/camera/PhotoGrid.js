import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, radii, tones } from "../../theme/index.js";
import Icon from "../Icon.js";
import Row from "../Row.js";
import Text from "../Text.js";
import Touchable from "../Touchable.js";
import PhotoCapture from "./PhotoCapture.js";
import PhotoThumbnail, { THUMBNAIL_SIZE } from "./PhotoThumbnail.js";
import PhotoViewer from "./PhotoViewer.js";

/** Thumbnails that open the viewer. `onAdd(photo)` and `onRemove(photo)` each enable their control. */
export default function PhotoGrid({ photos, maxCount = Infinity, onAdd, onRemove }) {
  const { t } = useTranslation();
  const [isCapturing, setIsCapturing] = useState(false);
  const [viewedIndex, setViewedIndex] = useState(null);

  return (
    <Row wrap>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.path ?? photo.id}
          aria-label={t("camera.viewPhoto", { number: index + 1 })}
          onPress={() => setViewedIndex(index)}
        >
          <PhotoThumbnail photo={photo} />
        </Touchable>
      ))}
      {onAdd && photos.length < maxCount && (
        <Touchable
          aria-label={t("camera.addPhoto")}
          onPress={() => setIsCapturing(true)}
          style={styles.addButton}
        >
          <Icon name="camera-outline" size={22} tone="primary" />
          <Text variant="micro" tone="primary">
            {t("common.add")}
          </Text>
        </Touchable>
      )}
      {isCapturing && <PhotoCapture onCapture={onAdd} onClose={() => setIsCapturing(false)} />}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onRemove={onRemove}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  addButton: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: tones.primary.tint,
    borderColor: colors.primaryMuted,
    borderRadius: radii.tile,
    borderStyle: "dashed",
    borderWidth: 1,
  },
});
