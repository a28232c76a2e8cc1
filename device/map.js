import { useEffect, useRef } from "react";
import { Platform, StyleSheet } from "react-native";
import NativeMapView, { Marker } from "react-native-maps";

function toNativeRegion({ lat, lng, latSpan, lngSpan }) {
  return { latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

/**
 * Fills its parent, and moves to `region` whenever that object changes. `renderMarker(marker)`
 * draws each of `markers`, `{ id, lat, lng }`, above its point. `onPress` receives coordinates.
 */
function MapView({ region, markers, renderMarker, onPress }) {
  const mapRef = useRef(null);

  useEffect(() => {
    mapRef.current.animateToRegion(toNativeRegion(region));
  }, [region]);

  function handlePress({ nativeEvent: { coordinate } }) {
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <NativeMapView
      ref={mapRef}
      initialRegion={toNativeRegion(region)}
      userInterfaceStyle="light"
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onPress={handlePress}
      onPoiClick={handlePress}
      style={StyleSheet.absoluteFill}
    >
      {markers.map((marker) => (
        <Marker key={marker.id} coordinate={{ latitude: marker.lat, longitude: marker.lng }}>
          {renderMarker(marker)}
        </Marker>
      ))}
    </NativeMapView>
  );
}

export const map = {
  // Google Maps crashes when it mounts without a key; Apple Maps needs none.
  isAvailable: Platform.OS === "ios" || Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY),
  MapView,
};
