import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestPasswordResetMutation } from '../api/generated';
import { getErrorText } from '../format/getErrorText';
import type { Banners } from '../hooks/banner';
import type { MapStyle } from '../map/mapViewProps';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { changeDefaultMapStyle, deleteAccount, signOut } from './accountActions';
import { openSignInPrompt, selectIsSessionExpired } from './accountSlice';

export function useSignOut({ showBanner, showErrorBanner }: Banners): () => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return () =>
    void dispatch(signOut()).then(() => showBanner(t('account.signedOut')), showErrorBanner);
}

export function useChangeDefaultMapStyle({ showBanner }: Banners): (mapStyle: MapStyle) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return mapStyle =>
    void dispatch(changeDefaultMapStyle(mapStyle)).catch(() =>
      showBanner(t('account.mapStyleNotSynced'), { tone: 'warning' }),
    );
}

export function useResendCode(email: string, { showBanner, showErrorBanner }: Banners) {
  const { t } = useTranslation();
  const [requestCode, { isLoading: isResending }] = useRequestPasswordResetMutation();

  function resendCode() {
    requestCode({ email })
      .unwrap()
      .then(() => showBanner(t('account.codeResent')), showErrorBanner);
  }

  return { resendCode, isResending };
}

/** The state of the dialog that confirms the deletion. A failure keeps the dialog open. */
export function useAccountDeletion(onDeleted: () => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  function openDialog() {
    setErrorText(null);
    setIsDialogOpen(true);
  }

  async function confirmDeletion() {
    setIsDeleting(true);
    try {
      await dispatch(deleteAccount());
      setIsDialogOpen(false);
      onDeleted();
    } catch (error) {
      setErrorText(getErrorText(t, error));
    }
    setIsDeleting(false);
  }

  const closeDialog = () => setIsDialogOpen(false);
  return { isDialogOpen, isDeleting, errorText, openDialog, closeDialog, confirmDeletion };
}

/** A session that expires in the background only shows a banner, so that it never covers a ride. */
export function useSessionExpiryBanner({ showBanner }: Banners): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);

  const showExpiryBanner = useEffectEvent(() =>
    showBanner(t('account.sessionExpired'), {
      tone: 'warning',
      action: { label: t('account.signIn'), onPress: () => dispatch(openSignInPrompt('default')) },
    }),
  );

  useEffect(() => {
    if (isSessionExpired) {
      showExpiryBanner();
    }
  }, [isSessionExpired]);
}
