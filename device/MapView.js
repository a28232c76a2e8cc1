import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import NativeMapView, { Marker } from "react-native-maps";

function toNativeRegion({ lat, lng, latSpan, lngSpan }) {
  return { latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

/** Puts the bottom centre of `children` on the point. Apple Maps would put their centre there. */
function AnchoredMarker({ lat, lng, children }) {
  const [height, setHeight] = useState(0);

  // Android sizes the marker's bitmap from its first native child, which must not be flattened.
  return (
    <Marker coordinate={{ latitude: lat, longitude: lng }} centerOffset={{ x: 0, y: -height / 2 }}>
      <View collapsable={false} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
        {children}
      </View>
    </Marker>
  );
}

/**
 * Fills its parent, and moves to `region` whenever that object changes. `renderMarker(marker)`
 * draws each of `markers`, `{ id, lat, lng }`, above its point. `onPress` receives coordinates.
 */
export default function MapView({ region, markers, renderMarker, onPress }) {
  const mapRef = useRef(null);
  const [initialRegion] = useState(region);

  useEffect(() => {
    // Google Maps throws when it fits bounds before its first layout.
    if (region !== initialRegion) mapRef.current.animateToRegion(toNativeRegion(region));
  }, [region, initialRegion]);

  function handlePress({ nativeEvent: { coordinate } }) {
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  function renderAnchoredMarker(marker) {
    const { lat, lng, ...content } = marker;
    // Android redraws a marker only when its size changes, so new content needs a new key.
    return (
      <AnchoredMarker key={JSON.stringify(content)} lat={lat} lng={lng}>
        {renderMarker(marker)}
      </AnchoredMarker>
    );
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
      {markers.map(renderAnchoredMarker)}
    </NativeMapView>
  );
}
