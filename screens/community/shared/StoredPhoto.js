import { Image } from "expo-image";
import { useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import PhotoViewer from "../../../components/camera/PhotoViewer.js";
import ErrorText from "../../../components/ErrorText.js";
import Icon from "../../../components/Icon.js";
import Touchable from "../../../components/Touchable.js";
import { usePhotoImage } from "../../../hooks/usePhotos.js";
import { colors, radii, tones } from "../../../theme/index.js";

/** A stored photo at full width. Pressing it opens the viewer, which also retries a failed load. */
export default function StoredPhoto({ photoPath, label }) {
  const [isViewing, setIsViewing] = useState(false);
  const photo = { path: photoPath };
  const { uri, isLoading, error } = usePhotoImage(photo);

  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsViewing(true)} style={styles.frame}>
        {isLoading && <ActivityIndicator color={colors.primary} />}
        {error && <Icon name="image-outline" size={40} tone="secondary" />}
        {uri && (
          <Image
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        )}
      </Touchable>
      <ErrorText error={error} />
      {isViewing && <PhotoViewer photos={[photo]} onClose={() => setIsViewing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 228,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: tones.neutral.tint,
    borderRadius: radii.tile,
  },
});
