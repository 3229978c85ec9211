import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ColorScheme } from '../design/colors';
import { type Language, LANGUAGES } from '../i18n/languages';
import type { MapStyle } from '../map/mapViewProps';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;

export interface Settings {
  theme: ColorScheme | 'system';
  language: Language | 'system';
  defaultMapStyle: MapStyle;
  isVoiceMuted: boolean;
}

const initialState: Settings = {
  theme: 'system',
  language: 'system',
  defaultMapStyle: 'street',
  isVoiceMuted: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { updateSettings } = settingsSlice.actions;
