import type { RootState } from '../store/createStore';

export const selectIsInForeground = (state: RootState) => state.api.config.focused;

export const selectIsOnline = (state: RootState) => state.api.config.online;
