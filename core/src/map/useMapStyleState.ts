import { useState } from 'react';

import { useAppSelector } from '../store/hooks';
import type { MapStyle } from './mapViewProps';

/** One map's style, which follows the user's default until the layer switcher sets it. */
export function useMapStyleState() {
  const defaultMapStyle = useAppSelector(state => state.settings.defaultMapStyle);
  const [chosenMapStyle, setMapStyle] = useState<MapStyle>();
  return [chosenMapStyle ?? defaultMapStyle, setMapStyle] as const;
}
