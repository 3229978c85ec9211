import { CircleLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { LINE_ANCHOR_LAYER_ID } from '@spokeway/core/map/base/baseStyle';
import type { OverlayId } from '@spokeway/core/map/overlay/overlayData';
import type { OverlayLayer } from '@spokeway/core/map/overlay/overlayLayers';
import type { OverlayStore } from '@spokeway/core/map/overlay/overlayStore';
import { HIT_BOX_PX } from '@spokeway/core/map/overlay/pressedFeature';
import { type ComponentProps, memo, useMemo, useSyncExternalStore } from 'react';
import { PixelRatio, Platform } from 'react-native';

export type SourcePressHandler = NonNullable<ComponentProps<typeof ShapeSource>['onPress']>;

interface OverlaySourceProps {
  id: OverlayId;
  layers: OverlayLayer[];
  store: OverlayStore;
  onPress?: SourcePressHandler;
}

/** Subscribes to one overlay, so that a location fix re-renders only the sources it changes. */
export const OverlaySource = memo(function OverlaySource(props: OverlaySourceProps) {
  const { id, layers, store, onPress } = props;
  const shape = useSyncExternalStore(store.subscribe, () => store.getData()[id]);
  const layerElements = useMemo(() => layers.map(renderLayer), [layers]);

  return (
    <ShapeSource id={id} shape={shape} hitbox={getHitBox()} onPress={onPress}>
      {layerElements}
    </ShapeSource>
  );
});

/** The library reads the size in points on iOS, but in physical pixels on Android. */
function getHitBox() {
  const size = HIT_BOX_PX * (Platform.OS === 'android' ? PixelRatio.get() : 1);
  return { width: size, height: size };
}

/** The library takes the style specification's properties in one object, in camel case. */
function renderLayer({ id, type, filter, minzoom, layout, paint }: OverlayLayer) {
  const style = Object.fromEntries(
    Object.entries({ ...layout, ...paint }).map(([name, value]) => [
      name.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );
  const props = {
    id,
    style,
    minZoomLevel: minzoom,
    filter: filter as ComponentProps<typeof LineLayer>['filter'],
  };
  switch (type) {
    case 'line':
      return <LineLayer key={id} {...props} belowLayerID={LINE_ANCHOR_LAYER_ID} />;
    case 'circle':
      return <CircleLayer key={id} {...props} />;
    case 'symbol':
      return <SymbolLayer key={id} {...props} />;
  }
}
