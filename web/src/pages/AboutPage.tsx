import {
  mdiCityVariantOutline,
  mdiCodeTags,
  mdiEmailOutline,
  mdiFileDocumentOutline,
  mdiMapOutline,
  mdiSatelliteVariant,
  mdiShieldLockOutline,
  mdiTerrain,
} from '@mdi/js';
import { listDataCredits } from '@spokeway/core/about/dataCredits';
import {
  type ClientConfig,
  useGetClientConfigQuery,
  useGetRegionQuery,
} from '@spokeway/core/api/generated';
import { getErrorText } from '@spokeway/core/format/getErrorText';
import { useTranslation } from 'react-i18next';

import { AboutRow } from '../about/AboutRow';
import { listOperatorLinks } from '../about/operatorLinks';
import { PATHS } from '../app/paths';
import { Notice } from '../components/common/Notice';
import { Card, Page } from '../components/common/Page';
import { SkeletonList } from '../components/common/Skeleton';

const LINK_ICONS = {
  terms: mdiFileDocumentOutline,
  privacy: mdiShieldLockOutline,
  contact: mdiEmailOutline,
};
const CREDIT_ICONS = {
  mapData: mdiMapOutline,
  elevation: mdiTerrain,
  cityMap: mdiCityVariantOutline,
  aerial: mdiSatelliteVariant,
};

export default function AboutPage() {
  const { t } = useTranslation();
  const config = useGetClientConfigQuery();
  const region = useGetRegionQuery();
  const failedQueries = [config, region].filter(query => query.error && !query.data);
  const retry = {
    label: t('common.retry'),
    onPress: () => failedQueries.forEach(query => query.refetch()),
  };
  const regionText = region.data && t('about.region', { name: region.data.name });

  return (
    <Page
      title={t('about.title')}
      subtitle={[t('about.tagline'), regionText].join(' ')}
      width="text"
    >
      {failedQueries[0] && (
        <Notice action={retry}>{getErrorText(t, failedQueries[0].error)}</Notice>
      )}
      {config.isLoading && <SkeletonList rowCount={1} rowHeight={256} />}
      {config.data && <OperatorCard config={config.data} />}
      <Card title={t('about.data')}>
        {listDataCredits(t, region.data).map(({ subject, text, url }) => (
          <AboutRow
            key={subject}
            icon={CREDIT_ICONS[subject]}
            // Unlike the phone app, this client does not draw its map with Mapbox.
            title={t(subject === 'aerial' ? 'web.map.aerialImagery' : `about.${subject}`)}
            text={text}
            url={url}
          />
        ))}
      </Card>
      <Card title={t('about.licenses')}>
        <AboutRow
          icon={mdiCodeTags}
          title={t('about.libraries')}
          text={t('about.librariesHint')}
          url={PATHS.licenses}
        />
      </Card>
    </Page>
  );
}

/** Renders nothing unless the operator has configured a link. */
function OperatorCard({ config }: { config: ClientConfig }) {
  const { t } = useTranslation();
  const links = listOperatorLinks(t, config);

  if (links.length === 0) {
    return null;
  }
  return (
    <Card title={t('about.operator')}>
      {links.map(({ kind, label, url }) => (
        <AboutRow
          key={kind}
          icon={LINK_ICONS[kind]}
          title={label}
          text={kind === 'contact' ? config.contactEmail! : undefined}
          url={url}
        />
      ))}
    </Card>
  );
}
