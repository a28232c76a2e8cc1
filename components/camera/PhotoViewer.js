import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { usePhotoImage } from "../../hooks/usePhotos.js";
import { colors, spacing } from "../../theme/index.js";
import Card from "../Card.js";
import ErrorState from "../ErrorState.js";
import IconButton from "../IconButton.js";
import FullScreenModal from "./FullScreenModal.js";

/** Shows `photos` full screen. With `onRemove(photo)`, offers to remove the current one. */
export default function PhotoViewer({ photos, initialIndex = 0, onRemove, onClose }) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const image = usePhotoImage(photos[index]);
  const title = t("camera.photoPosition", { number: index + 1, total: photos.length });

  function removePhoto() {
    onClose();
    onRemove(photos[index]);
  }

  const controls = (
    <>
      {photos.length > 1 && (
        <IconButton
          icon="chevron-back"
          variant="inverse"
          label={t("common.previous")}
          disabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
      )}
      {onRemove && (
        <IconButton
          icon="trash-outline"
          variant="inverse"
          label={t("camera.removePhoto")}
          onPress={removePhoto}
        />
      )}
      {photos.length > 1 && (
        <IconButton
          icon="chevron-forward"
          variant="inverse"
          label={t("common.next")}
          disabled={index === photos.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      )}
    </>
  );

  return (
    <FullScreenModal title={title} controls={controls} onClose={onClose}>
      {image.isLoading && <ActivityIndicator size="large" color={colors.onPrimary} />}
      {image.error && (
        <Card style={styles.notice}>
          <ErrorState error={image.error} onRetry={image.retry} />
        </Card>
      )}
      {image.uri && (
        <Image
          source={{ uri: image.uri }}
          alt={title}
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  notice: { margin: spacing.gutter },
});
