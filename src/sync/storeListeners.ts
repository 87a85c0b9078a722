import {addListener} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';

import type {Unsubscribe} from '../services/subscription';
import type {AppDispatch} from '../store/appThunk';
import type {AppRuntime} from '../store/openStore';
import type {RootState} from '../store/rootReducer';

type AppStore = AppRuntime['store'];

const addAppListener = addListener.withTypes<RootState, AppDispatch>();

// Both kinds of listener run synchronously, right after the reducers.

export const subscribeToAction = (
  store: AppStore,
  {type}: {type: string},
  listener: () => void,
): Unsubscribe =>
  store.dispatch(addAppListener({type, effect: () => listener()}));

export const subscribeToSelector = (
  store: AppStore,
  selectValue: (state: RootState) => unknown,
  listener: () => void,
): Unsubscribe =>
  store.dispatch(
    addAppListener({
      predicate: (_action, state, previousState) =>
        !isEqual(selectValue(state), selectValue(previousState)),
      effect: () => listener(),
    }),
  );
