import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { useThumbnailImage } from "../../hooks/usePhotos.js";
import { radii, tones } from "../../theme/index.js";
import Icon from "../Icon.js";

export const THUMBNAIL_SIZE = 72;

/** Shows `photo`'s thumbnail, or a placeholder while it loads or when `photo` is null. */
export default function PhotoThumbnail({ photo, style }) {
  const { uri } = useThumbnailImage(photo);

  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          contentFit="cover"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" size={24} tone="secondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: tones.neutral.tint,
    borderRadius: radii.tile,
  },
});
