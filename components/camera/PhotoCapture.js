import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useCameraPermission } from "../../hooks/useCameraPermission.js";
import { useDevice } from "../../hooks/useDevice.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useCreatePhoto } from "../../hooks/usePhotos.js";
import { colors, radii, spacing } from "../../theme/index.js";
import Card from "../Card.js";
import ErrorText from "../ErrorText.js";
import IconButton from "../IconButton.js";
import PermissionState from "../PermissionState.js";
import TextButton from "../TextButton.js";
import Touchable from "../Touchable.js";
import FullScreenModal from "./FullScreenModal.js";

/** Takes one photo from the camera or the gallery, and calls `onCapture(photo)`. */
export default function PhotoCapture({ onCapture, onClose }) {
  const { t } = useTranslation();
  const { camera, images } = useDevice();
  const permission = useCameraPermission();
  const createPhoto = useCreatePhoto();
  const cameraRef = useRef(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [hasMountError, setHasMountError] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const capture = useMutation(async (client, getImage) => {
    const image = await getImage();
    if (!image) return;
    onCapture(await createPhoto(image));
    onClose();
  });
  const error = capture.error ?? (hasMountError ? { code: "camera/unavailable" } : null);

  const controls = (
    <>
      <IconButton
        icon="images-outline"
        variant="inverse"
        label={t("camera.gallery")}
        onPress={() => capture.run(images.pickImage)}
      />
      <Touchable
        aria-label={t("camera.shutter")}
        disabled={!isCameraReady}
        onPress={() => capture.run(() => cameraRef.current.takePictureAsync({ quality: 0.8 }))}
        style={[styles.shutter, !isCameraReady && styles.disabled]}
      >
        {capture.isPending && <ActivityIndicator color={colors.primary} />}
      </Touchable>
      <IconButton
        icon={isTorchOn ? "flash" : "flash-outline"}
        variant={isTorchOn ? "selected" : "inverse"}
        label={t("camera.torch")}
        disabled={!isCameraReady}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </>
  );

  return (
    <FullScreenModal title={t("camera.addPhoto")} controls={controls} onClose={onClose}>
      {permission === "granted" && (
        <camera.CameraView
          ref={cameraRef}
          enableTorch={isTorchOn}
          onCameraReady={() => setIsCameraReady(true)}
          onMountError={() => setHasMountError(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {permission === "denied" && (
        <Card style={styles.notice}>
          <PermissionState
            icon="camera-outline"
            title={t("camera.deniedTitle")}
            hint={t("camera.deniedPhotoHint")}
          >
            <TextButton label={t("camera.skip")} onPress={onClose} />
          </PermissionState>
        </Card>
      )}
      {error && (
        <Card style={styles.notice}>
          <ErrorText error={error} />
        </Card>
      )}
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  shutter: {
    width: 72,
    height: 72,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.card,
    borderColor: colors.primaryMuted,
    borderRadius: radii.pill,
    borderWidth: 5,
  },
  disabled: { opacity: 0.4 },
  notice: { margin: spacing.gutter },
});
