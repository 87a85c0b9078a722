import {useEffect, useEffectEvent, useRef, useState} from 'react';
import useAppState from 'react-native-appstate-hook';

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

  const writeDraft = (
    onFailure: (message: string) => void = setErrorMessage,
  ) => {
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
  };

  const writeLatestDraft = useEffectEvent(writeDraft);

  useEffect(() => {
    const timer = setInterval(() => writeLatestDraft(), AUTOSAVE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      writeLatestDraft(message => showToast('error', message));
    };
  }, []);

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
