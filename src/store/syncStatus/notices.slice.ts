import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface NoticesState {
  /** Tell the user about a change that they did not make, until dismissed. */
  messages: string[];
  /** The number of leading `messages` that have been shown as a toast. */
  shownCount: number;
}

const initialState: NoticesState = {messages: [], shownCount: 0};

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    addNotice: (state, {payload: message}: PayloadAction<string>) => {
      state.messages.push(message);
    },
    setShownNoticeCount: (state, {payload}: PayloadAction<number>) => {
      state.shownCount = payload;
    },
    dismissNotices: () => initialState,
  },
});

export const {addNotice, setShownNoticeCount, dismissNotices} =
  noticesSlice.actions;
