import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface NoticesState {
  /** Tell the user about a change that they did not make, until dismissed. */
  messages: string[];
}

const initialState: NoticesState = {messages: []};

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    addNotice: (state, {payload: message}: PayloadAction<string>) => {
      state.messages.push(message);
    },
    dismissNotices: () => initialState,
  },
});

export const {addNotice, dismissNotices} = noticesSlice.actions;
