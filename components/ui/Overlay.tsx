import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from './layout';

type Layers = Record<string, ReactNode>;

const SetLayersContext = createContext<Dispatch<SetStateAction<Layers>>>(() => {
  throw new Error('Overlay must be rendered inside OverlayHost');
});

/**
 * Draws overlays above the navigator, as plain views. A native modal cannot be presented on iOS
 * while another is opening or closing, which the save, upgrade and share sheets would all run into.
 * Screen readers reach only the top layer.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [layers, setLayers] = useState<Layers>({});
  const entries = Object.entries(layers);
  return (
    <SetLayersContext value={setLayers}>
      <View style={layout.fill} collapsable={false} aria-hidden={entries.length > 0}>
        {children}
      </View>
      {entries.map(([id, layer], index) => (
        <View
          key={id}
          style={StyleSheet.absoluteFill}
          collapsable={false}
          aria-hidden={index < entries.length - 1}
        >
          {layer}
        </View>
      ))}
    </SetLayersContext>
  );
}

/**
 * Moves its children to the `OverlayHost`, outside the navigator's context. They update one render
 * late, so the state of a text input belongs inside them.
 */
export function Overlay({ children }: PropsWithChildren): null {
  const id = useId();
  const setLayers = useContext(SetLayersContext);
  useLayoutEffect(
    () => setLayers((layers) => ({ ...layers, [id]: children })),
    [id, children, setLayers],
  );
  useLayoutEffect(
    () => () => setLayers(({ [id]: _removed, ...layers }) => layers),
    [id, setLayers],
  );
  return null;
}
