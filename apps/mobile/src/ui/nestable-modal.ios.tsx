import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View, type ModalProps } from 'react-native';

type SetLayer = (layer: ReactNode) => void;

const LayerHostContext = createContext<SetLayer | null>(null);

/**
 * A Modal that renders as a layer of the enclosing one, if any. When two nested native modals
 * close together, iOS dismisses only the inner one, and the outer one then blocks every touch.
 */
export function NestableModal({ children, ...modalProps }: ModalProps) {
  const setLayer = use(LayerHostContext);
  const content = <LayerHost>{children}</LayerHost>;
  return setLayer ? (
    <Layer setLayer={setLayer}>{content}</Layer>
  ) : (
    <Modal {...modalProps}>{content}</Modal>
  );
}

function LayerHost({ children }: { children: ReactNode }) {
  const [layer, setLayer] = useState<ReactNode>(null);
  return (
    <>
      <LayerHostContext value={setLayer}>{children}</LayerHostContext>
      {layer !== null && (
        <View aria-modal style={StyleSheet.absoluteFill}>
          {layer}
        </View>
      )}
    </>
  );
}

function Layer({ setLayer, children }: { setLayer: SetLayer; children: ReactNode }) {
  useLayoutEffect(() => {
    setLayer(children);
    return () => setLayer(null);
  }, [setLayer, children]);
  return null;
}
