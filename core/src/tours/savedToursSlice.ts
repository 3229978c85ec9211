import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { clearUserData } from '../account/accountSlice';
import type { TourCard } from '../api/generated';

export type TourCollection = 'own' | 'favorites';

export const TOUR_COLLECTIONS: TourCollection[] = ['own', 'favorites'];

/** A Save that has had no reply. Repeating it sends the same key, also after a restart. */
export interface PendingSave {
  requestKey: string;
  idempotencyKey: string;
}

export interface SavedToursState {
  /** The cards of the tours in `tourStorage`, by id. */
  cards: Record<string, TourCard>;
  pendingSave: PendingSave | null;
}

export const PERSISTED_SAVED_TOURS_KEYS: (keyof SavedToursState)[] = ['pendingSave'];

const initialState: SavedToursState = { cards: {}, pendingSave: null };

export const savedToursSlice = createSlice({
  name: 'savedTours',
  initialState,
  reducers: {
    addStoredCards(state, action: PayloadAction<TourCard[]>) {
      for (const card of action.payload) {
        state.cards[card.id] = card;
      }
    },
    removeStoredCard(state, action: PayloadAction<string>) {
      delete state.cards[action.payload];
    },
    setPendingSave(state, action: PayloadAction<PendingSave | null>) {
      state.pendingSave = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(clearUserData, () => initialState),
});

export const { addStoredCards, removeStoredCard, setPendingSave } = savedToursSlice.actions;

export const selectStoredCollection = createSelector(
  (state: { savedTours: SavedToursState }) => state.savedTours.cards,
  (_: unknown, collection: TourCollection) => collection,
  (cards, collection) =>
    Object.values(cards)
      .filter(card => (collection === 'own' ? card.isOwn : card.isFavorite))
      .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt)),
);
