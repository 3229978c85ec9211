import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppThunk } from '../store/createStore';
import { useAppDispatch } from '../store/hooks';

/** Sends the app's language with every request. The server writes its mails in it. */
export function useRequestLanguage(): void {
  const dispatch = useAppDispatch();
  const { language } = useTranslation().i18n;
  useEffect(() => dispatch(setRequestLanguage(language)), [dispatch, language]);
}

function setRequestLanguage(language: string): AppThunk {
  return (_dispatch, _getState, { httpClient }) => {
    httpClient.defaults.headers.common['Accept-Language'] = language;
  };
}
