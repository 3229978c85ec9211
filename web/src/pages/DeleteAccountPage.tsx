import { mdiCheck } from '@mdi/js';
import { useAccountDeletion } from '@spokeway/core/account/accountHooks';
import { selectUser } from '@spokeway/core/account/accountSlice';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedOutState } from '../account/SignedOutState';
import { PATHS } from '../app/paths';
import { Button, ButtonLink } from '../components/common/Button';
import { ConfirmDialog } from '../components/common/ConfirmDialog';
import { EmptyState } from '../components/common/EmptyState';
import { RowContent } from '../components/common/ListRow';
import { Notice } from '../components/common/Notice';
import { Card, Page } from '../components/common/Page';
import { Row } from '../components/common/Stack';
import { Text } from '../components/common/Text';

/** The app stores link to this page, so it explains the deletion to a signed-out visitor too. */
export default function DeleteAccountPage() {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const [isDeleted, setIsDeleted] = useState(false);
  const deletion = useAccountDeletion(() => setIsDeleted(true));

  if (isDeleted && !user) {
    return (
      <EmptyState heading="h1" icon={mdiCheck} title={t('account.deleted')}>
        <ButtonLink to={PATHS.planner}>{t('web.openPlanner')}</ButtonLink>
      </EmptyState>
    );
  }
  return (
    <Page title={t('account.deleteAccount')} width="text">
      <Text>{t('web.deletion.explanation')}</Text>
      <Card>
        {user ? (
          <Row gap="lg">
            <RowContent title={user.displayName} subtitle={user.email ?? undefined} />
            <Button variant="danger" onClick={deletion.openDialog}>
              {t('account.deleteAccount')}
            </Button>
          </Row>
        ) : (
          <SignedOutState title={t('web.deletion.signIn')} message={t('web.deletion.signInHint')} />
        )}
      </Card>
      {user && deletion.isDialogOpen && (
        <ConfirmDialog
          title={t('account.deleteTitle')}
          message={t('account.deleteMessage')}
          confirmLabel={t('account.deleteConfirm')}
          isLoading={deletion.isDeleting}
          onConfirm={deletion.confirmDeletion}
          onCancel={deletion.closeDialog}
        >
          {deletion.errorText && <Notice tone="error">{deletion.errorText}</Notice>}
        </ConfirmDialog>
      )}
    </Page>
  );
}
