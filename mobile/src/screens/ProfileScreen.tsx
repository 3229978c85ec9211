import { selectIsSessionExpired, selectUser } from '@spokeway/core/account/accountSlice';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { AboutRow } from '../components/about/AboutRow';
import { DeleteAccountRow } from '../components/account/DeleteAccountRow';
import { ProfileSection } from '../components/account/ProfileSection';
import { SettingsSection } from '../components/account/SettingsSection';
import { SignOutRow } from '../components/account/SignOutRow';
import { UserCard } from '../components/account/UserCard';
import { WelcomeCard } from '../components/account/WelcomeCard';
import { Card } from '../components/common/Card';
import { OfflineNotice } from '../components/common/OfflineNotice';
import { Screen } from '../components/common/Screen';
import { MyDownloadsRow } from '../components/downloads/MyDownloadsRow';
import { BlockedUsersRow, MyToursRow } from '../components/tours/TourProfileRows';

export function ProfileScreen() {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);

  // The key scrolls back to the top when the user signs in or out.
  return (
    <Screen key={user?.id} title={t('common.tabs.profile')}>
      <OfflineNotice />
      {user ? <UserCard user={user} /> : <WelcomeCard />}
      <Card hasDividers>
        <MyToursRow />
        <MyDownloadsRow />
      </Card>
      <SettingsSection />
      <AboutRow />
      {(user !== null || isSessionExpired) && (
        <ProfileSection title={t('account.account')}>
          {user && <BlockedUsersRow />}
          <SignOutRow />
          {user && <DeleteAccountRow />}
        </ProfileSection>
      )}
    </Screen>
  );
}
