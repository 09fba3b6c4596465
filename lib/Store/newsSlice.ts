import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {NewsFilter, NewsMute} from '../../types/news';
import {muteKey} from '../Helpers/newsHelper';

const READ_ITEMS_KEPT = 2000;
const VIEWS_KEPT = 20;

interface NewsChips extends NewsFilter {
  /** The watchlist's brands take the place of `brandIds`. */
  isMyWatches: boolean;
}

interface SeenMark {
  /** The types and brands that were chosen. */
  view: string;
  /** The date of the newest item shown under them. */
  upTo: number;
}

interface NewsState {
  chips: NewsChips;
  mutes: NewsMute[];
  readIds: string[];
  seen: SeenMark[];
}

const initialState: NewsState = {
  chips: {types: [], range: 'all', brandIds: [], isMyWatches: false},
  mutes: [],
  readIds: [],
  seen: [],
};

const without = (mutes: NewsMute[], mute: NewsMute) =>
  mutes.filter(other => muteKey(other) !== muteKey(mute));

export const newsSlice = createSlice({
  name: 'news',
  initialState,
  reducers: {
    chipsChanged(state, {payload}: PayloadAction<Partial<NewsChips>>) {
      Object.assign(state.chips, payload);
    },
    chipsCleared(state) {
      state.chips = initialState.chips;
    },
    muted(state, {payload}: PayloadAction<NewsMute>) {
      state.mutes = [...without(state.mutes, payload), payload];
    },
    unmuted(state, {payload}: PayloadAction<NewsMute>) {
      state.mutes = without(state.mutes, payload);
    },
    markedRead(state, {payload}: PayloadAction<string>) {
      if (!state.readIds.includes(payload)) {
        state.readIds = [payload, ...state.readIds].slice(0, READ_ITEMS_KEPT);
      }
    },
    markedUnread(state, {payload}: PayloadAction<string[]>) {
      state.readIds = state.readIds.filter(id => !payload.includes(id));
    },
    newestShown(state, {payload}: PayloadAction<SeenMark>) {
      const others = state.seen.filter(mark => mark.view !== payload.view);
      state.seen = [payload, ...others].slice(0, VIEWS_KEPT);
    },
  },
});

export const {
  chipsChanged,
  chipsCleared,
  muted,
  unmuted,
  markedRead,
  markedUnread,
  newestShown,
} = newsSlice.actions;
