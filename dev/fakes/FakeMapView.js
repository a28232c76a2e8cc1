import { useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Svg, { G, Line, Path, Rect } from "react-native-svg";

const MAP_COLORS = {
  land: "#EDF0F4",
  street: "#FFFFFF",
  highway: "#FBE3A4",
  park: "#CDEBD3",
  river: "#B5DDF2",
};
const STREET_OFFSETS = [-70, -25, 15, 48, 96, 128, 170, 214, 246, 292, 330, 378, 420, 465];
const MARKER_WIDTH = 200;

function Streets() {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice">
      <Rect width={400} height={400} fill={MAP_COLORS.land} />
      <G transform="rotate(-12 200 200)" stroke={MAP_COLORS.street}>
        {STREET_OFFSETS.map((offset, index) => (
          <G key={offset} strokeWidth={index % 3 === 0 ? 7 : 3}>
            <Line x1={offset} y1={-100} x2={offset} y2={500} />
            <Line x1={-100} y1={offset} x2={500} y2={offset} />
          </G>
        ))}
        <Rect x={52} y={217} width={74} height={71} rx={6} fill={MAP_COLORS.park} />
        <Rect x={217} y={99} width={71} height={27} rx={6} fill={MAP_COLORS.park} />
      </G>
      <G fill="none" strokeWidth={10}>
        <Path d="M340 -10 C290 80 385 140 335 220 S300 340 350 410" stroke={MAP_COLORS.river} />
        <Path d="M-10 120 C120 105 220 60 410 72" stroke={MAP_COLORS.highway} />
        <Path d="M-10 350 C140 345 260 300 410 305" stroke={MAP_COLORS.highway} />
      </G>
    </Svg>
  );
}

/** Draws invented streets, and projects `markers` onto them from their real coordinates. */
export default function FakeMapView({ region, markers, renderMarker, onPress }) {
  const [{ width, height }, setSize] = useState({ width: 328, height: 260 });
  const pixelsPerDegree = Math.min(width / region.lngSpan, height / region.latSpan);

  function projectCoordinates({ lat, lng }) {
    return {
      left: (width - MARKER_WIDTH) / 2 + (lng - region.lng) * pixelsPerDegree,
      bottom: height / 2 + (lat - region.lat) * pixelsPerDegree,
    };
  }

  function handlePress({ nativeEvent: { offsetX, offsetY } }) {
    onPress?.({
      lat: region.lat - (offsetY - height / 2) / pixelsPerDegree,
      lng: region.lng + (offsetX - width / 2) / pixelsPerDegree,
    });
  }

  return (
    <View onLayout={(event) => setSize(event.nativeEvent.layout)} style={StyleSheet.absoluteFill}>
      <Streets />
      {markers.map((marker) => (
        <View key={marker.id} style={[styles.marker, projectCoordinates(marker)]}>
          {renderMarker(marker)}
        </View>
      ))}
      <Pressable onPress={handlePress} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: "absolute", width: MARKER_WIDTH, alignItems: "center" },
});
