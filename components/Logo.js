import { Image } from "expo-image";
import logo from "../assets/logo.svg";

export default function Logo({ size = 56 }) {
  return <Image source={logo} accessibilityLabel="" style={{ width: size, height: size }} />;
}
