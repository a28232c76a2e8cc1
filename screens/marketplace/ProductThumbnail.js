import { StyleSheet } from "react-native";
import PhotoThumbnail from "../../components/camera/PhotoThumbnail.js";

export default function ProductThumbnail({ photoPath, style = styles.listSize }) {
  return <PhotoThumbnail photo={photoPath && { path: photoPath }} style={style} />;
}

const styles = StyleSheet.create({
  listSize: { width: 56, height: 56 },
});
