import { createContext, useContext, useId, useLayoutEffect, useState } from "react";
import { Keyboard, Modal, StyleSheet, View } from "react-native";
import { blockTaps } from "../hooks/useDoubleTapGuard.js";
import { ModalLayerContext } from "../hooks/useModalLayer.js";
import TapBlocker from "./TapBlocker.js";

const SetNestedLayersContext = createContext(null);

function RootLayer({ onClose, children }) {
  const [nestedLayers, setNestedLayers] = useState(() => new Map());
  const [isShown, setIsShown] = useState(false);
  const layers = [{ id: "root", onClose, children }, ...nestedLayers.values()];
  const topLayer = layers.at(-1);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => setIsShown(true)}
      onRequestClose={() => topLayer.onClose()}
    >
      <SetNestedLayersContext value={setNestedLayers}>
        {layers.map((layer) => (
          <View
            key={layer.id}
            collapsable={false}
            aria-hidden={layer !== topLayer}
            style={StyleSheet.absoluteFill}
          >
            <ModalLayerContext value={{ isShown, isTop: layer === topLayer }}>
              {layer.children}
            </ModalLayerContext>
          </View>
        ))}
      </SetNestedLayersContext>
      <TapBlocker />
    </Modal>
  );
}

function NestedLayer({ setNestedLayers, onClose, children }) {
  const id = useId();

  useLayoutEffect(() => {
    setNestedLayers((layers) => new Map(layers).set(id, { id, onClose, children }));
  }, [setNestedLayers, id, onClose, children]);

  useLayoutEffect(() => {
    // The focused input is about to be covered.
    Keyboard.dismiss();
    return () =>
      setNestedLayers((layers) => new Map([...layers].filter(([layerId]) => layerId !== id)));
  }, [setNestedLayers, id]);

  return null;
}

/**
 * Covers the screen with `children`; Android's back button calls `onClose`. A layer inside another
 * shares its native Modal, because iOS can fail to dismiss two nested Modals at once.
 */
export default function ModalLayer(props) {
  const setNestedLayers = useContext(SetNestedLayersContext);

  // Opening and closing both put other controls under the finger.
  useLayoutEffect(() => {
    blockTaps();
    return blockTaps;
  }, []);

  return setNestedLayers ? (
    <NestedLayer setNestedLayers={setNestedLayers} {...props} />
  ) : (
    <RootLayer {...props} />
  );
}
