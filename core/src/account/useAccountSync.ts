import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetProfileQuery } from '../api/generated';
import type { AppThunk } from '../store/createStore';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectUser } from './accountSlice';
import { connectLiveUpdates } from './liveUpdates';

/** Keeps the profile and the user's data current. A client calls it once, at its root. */
export function useAccountSync(apiUrl: string): void {
  const dispatch = useAppDispatch();
  const { language } = useTranslation().i18n;
  const userId = useAppSelector(state => selectUser(state)?.id);

  useGetProfileQuery(undefined, { skip: !userId });
  useEffect(() => dispatch(setRequestLanguage(language)), [dispatch, language]);
  useEffect(
    () => (userId ? connectLiveUpdates(dispatch, apiUrl) : undefined),
    [apiUrl, dispatch, userId],
  );
}

/** The server writes its mails in this language. */
function setRequestLanguage(language: string): AppThunk {
  return (_dispatch, _getState, { httpClient }) => {
    httpClient.defaults.headers.common['Accept-Language'] = language;
  };
}
