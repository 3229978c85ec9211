import { type DataCredit, listDataCredits } from '@spokeway/core/about/dataCredits';
import type { Region } from '@spokeway/core/api/generated';
import { useTranslation } from 'react-i18next';

import { ProfileSection } from '../account/ProfileSection';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { LinkRow } from './LinkRow';

const SUBJECT_ICONS: Record<DataCredit['subject'], IconName> = {
  mapData: 'map-outline',
  elevation: 'terrain',
  cityMap: 'city-variant-outline',
  aerial: 'satellite-variant',
};

export function DataCredits({ region }: { region: Region | undefined }) {
  const { t } = useTranslation();
  return (
    <ProfileSection title={t('about.data')}>
      {listDataCredits(t, region).map(({ subject, text, url }) => {
        const rowProps = {
          icon: SUBJECT_ICONS[subject],
          title: t(`about.${subject}`),
          subtitle: text,
        };
        return url ? (
          <LinkRow key={subject} url={url} {...rowProps} />
        ) : (
          <ListRow key={subject} {...rowProps} />
        );
      })}
    </ProfileSection>
  );
}
