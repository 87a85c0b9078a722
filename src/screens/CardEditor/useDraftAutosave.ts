import {useEffect, useRef, useState} from 'react';
import useAppState from 'react-native-appstate-hook';
import useLatestCallback from 'use-latest-callback';

import {showToast} from '../../components/ToastHost';
import type {CardDraft, CardValues} from '../../domain/scoutCard';
import {useAppDispatch} from '../../hooks/storeHooks';
import {getErrorMessage} from '../../services/errorMessages';
import {saveDraft} from '../../store/scoutCards/cardDrafts.thunks';

const AUTOSAVE_INTERVAL_MS = 5000;

/** Stores changed `values` as a draft: periodically, in the background, and on close. */
export const useDraftAutosave = (
  initialDraft: CardDraft,
  values: CardValues,
) => {
  const dispatch = useAppDispatch();
  const [storedValues, setStoredValues] = useState(values);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const finalizedValuesRef = useRef<CardValues | null>(null);

  const writeDraft = useLatestCallback(
    (onFailure: (message: string) => void = setErrorMessage) => {
      if (values === storedValues || values === finalizedValuesRef.current) {
        return;
      }
      dispatch(saveDraft({...initialDraft, values})).then(
        () => {
          setStoredValues(values);
          setErrorMessage(null);
        },
        (error: unknown) => onFailure(getErrorMessage(error)),
      );
    },
  );

  useEffect(() => {
    const timer = setInterval(() => writeDraft(), AUTOSAVE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      writeDraft(message => showToast('error', message));
    };
  }, [writeDraft]);

  useAppState({onChange: appState => appState !== 'active' && writeDraft()});

  /** Runs Save or Discard. Unless it fails, no draft of these values follows it. */
  const finalizeDraft = async (action: () => Promise<void>) => {
    finalizedValuesRef.current = values;
    try {
      await action();
    } catch (error) {
      finalizedValuesRef.current = null;
      writeDraft();
      throw error;
    }
  };

  return {isStored: values === storedValues, errorMessage, finalizeDraft};
};
