import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import PhotoViewer from "../../components/camera/PhotoViewer.js";
import Touchable from "../../components/Touchable.js";
import { usePhotoImage } from "../../hooks/usePhotos.js";
import { radii } from "../../theme/index.js";
import ProductThumbnail from "./ProductThumbnail.js";

/** Shows the thumbnail until the full-size photo loads over it. */
export default function ProductPhoto({ photoPath }) {
  const { t } = useTranslation();
  const [isViewing, setIsViewing] = useState(false);
  const photo = { path: photoPath };
  const { uri } = usePhotoImage(photo);

  return (
    <>
      <Touchable
        aria-label={t("marketplace.viewPhoto")}
        onPress={() => setIsViewing(true)}
        style={styles.frame}
      >
        <ProductThumbnail photoPath={photoPath} style={styles.thumbnail} />
        {uri && (
          <Image
            source={{ uri }}
            contentFit="cover"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        )}
      </Touchable>
      {isViewing && <PhotoViewer photos={[photo]} onClose={() => setIsViewing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1.25, overflow: "hidden", borderRadius: radii.card },
  thumbnail: { width: "100%", height: "100%" },
});
