import { mdiLogout, mdiTrashCanOutline } from '@mdi/js';
import { useDisplayNameForm } from '@spokeway/core/account/accountForms';
import { useChangeDefaultMapStyle, useSignOut } from '@spokeway/core/account/accountHooks';
import { selectUser } from '@spokeway/core/account/accountSlice';
import type { User } from '@spokeway/core/api/generated';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { AccountField, SubmitButton } from '../account/AccountField';
import { DisplaySettings } from '../account/DisplaySettings';
import { SignedOutState } from '../account/SignedOutState';
import { PATHS } from '../app/paths';
import { Button, ButtonLink } from '../components/common/Button';
import { Form } from '../components/common/Form';
import { Card, Page } from '../components/common/Page';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { Row } from '../components/common/Stack';
import { useMapStyleChoice } from '../components/map/useMapStyleChoice';
import { BlockedRiders } from '../components/tours/BlockedRiders';
import { useBanner } from '../hooks/useBanner';

export default function AccountPage() {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const signOut = useSignOut(useBanner());
  const provider = user?.socialProvider && t(`account.providers.${user.socialProvider}`);
  const identity = [user?.email, provider && t('account.signedInWith', { provider })];

  return (
    <Page title={t('account.account')} subtitle={identity.filter(Boolean).join(' · ')} width="text">
      {user ? <ProfileCard key={user.id} user={user} /> : <SignedOutState />}
      <Card title={t('account.settings')}>
        <MapStyleSetting />
        <DisplaySettings />
      </Card>
      {user && <BlockedRiders />}
      {user && (
        <Row justify="space-between">
          <Button variant="outlined" icon={mdiLogout} onClick={signOut}>
            {t('account.signOut')}
          </Button>
          <ButtonLink variant="text" icon={mdiTrashCanOutline} to={PATHS.deleteAccount}>
            {t('account.deleteAccount')}
          </ButtonLink>
        </Row>
      )}
    </Page>
  );
}

function ProfileCard({ user }: { user: User }) {
  const { t } = useTranslation();
  const { showBanner } = useBanner();
  const form = useDisplayNameForm(user.displayName, () => showBanner(t('web.nameSaved')));

  return (
    <Card title={t('common.tabs.profile')}>
      <Form onSubmit={form.submit}>
        <AccountField form={form} name="displayName" />
        <Row>
          <SubmitButton form={form} label={t('common.save')} />
        </Row>
      </Form>
    </Card>
  );
}

function MapStyleSetting() {
  const { t } = useTranslation();
  const mapStyle = useAppSelector(state => state.settings.defaultMapStyle);
  const choice = useMapStyleChoice(mapStyle, useChangeDefaultMapStyle(useBanner()));

  return (
    <SegmentedControl
      label={t('account.defaultMapStyle')}
      isLabelVisible
      options={choice.options}
      value={choice.selectedValue}
      onChange={choice.onSelect}
    />
  );
}
