import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SignInReason } from '../account/accountSlice';
import { useRequireSignIn } from '../account/useRequireSignIn';
import { api, type BlockedUser } from '../api/generated';
import type { Banners } from '../hooks/banner';
import { useAppDispatch } from '../store/hooks';

type SendRequest = () => { unwrap(): Promise<unknown> };

/** Requests that need no form. Each signs the user in first, and reports its result in a banner. */
export function useTourRequests({ showBanner, showErrorBanner }: Banners) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const [isPending, setIsPending] = useState(false);
  const { endpoints } = api;

  function send(request: SendRequest, onSuccess: () => void, reason: SignInReason = 'community') {
    setIsPending(true);
    return requireSignIn(reason, () => request().unwrap().then(onSuccess))
      .catch(showErrorBanner)
      .finally(() => setIsPending(false));
  }

  function unblockUser({ id, displayName: name }: BlockedUser) {
    return send(
      () => dispatch(endpoints.unblockUser.initiate(id)),
      () => showBanner(t('tours.moderation.unblocked', { name })),
    );
  }

  function blockUser(user: BlockedUser, onBlocked?: () => void) {
    const action = { label: t('tours.moderation.undo'), onPress: () => unblockUser(user) };
    return send(
      () => dispatch(endpoints.blockUser.initiate(user.id)),
      () => {
        onBlocked?.();
        showBanner(t('tours.moderation.blocked', { name: user.displayName }), { action });
      },
    );
  }

  function deleteTour(tourId: string, onDeleted: () => void) {
    return send(
      () => dispatch(endpoints.deleteTour.initiate(tourId)),
      () => {
        onDeleted();
        showBanner(t('tours.detail.deleted'));
      },
      'default',
    );
  }

  function unpublishTour(tourId: string) {
    return send(
      () => dispatch(endpoints.unpublishTour.initiate(tourId)),
      () => showBanner(t('tours.publication.unpublished')),
    );
  }

  function deleteExperience(tourId: string) {
    return send(
      () => dispatch(endpoints.deleteExperience.initiate(tourId)),
      () => showBanner(t('tours.experiences.deleted')),
    );
  }

  return { isPending, blockUser, unblockUser, deleteTour, unpublishTour, deleteExperience };
}
