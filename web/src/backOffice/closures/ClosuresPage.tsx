import { mdiPlus } from '@mdi/js';
import type { EditorClosure } from '@spokeway/core/api/generated';
import { usePagedList } from '@spokeway/core/api/usePagedList';
import { useClosuresMapContent } from '@spokeway/core/backOffice/useClosuresMapContent';
import { getClosureStatus } from '@spokeway/core/closures/closurePeriod';
import { joinFacts } from '@spokeway/core/format/joinFacts';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonLink } from '../../components/common/Button';
import { EditorMap } from '../components/EditorMap';
import { ItemList, ItemRow } from '../components/ItemList';
import { SECTION_ICONS } from '../components/SectionTabs';
import { Tag } from '../components/Tag';
import { Workspace } from '../components/Workspace';
import { getItemPath } from '../paths';

export function ClosuresPage() {
  const { t } = useTranslation();
  const source = usePagedList('listEditorClosures', {});
  const content = useClosuresMapContent();

  return (
    <Workspace
      title={t('backOffice.sections.closures')}
      action={
        <ButtonLink icon={mdiPlus} to={getItemPath('closures')}>
          {t('backOffice.closures.add')}
        </ButtonLink>
      }
      map={<EditorMap content={content} />}
    >
      <ItemList
        source={source}
        empty={{
          icon: SECTION_ICONS.closures,
          title: t('backOffice.closures.empty'),
          message: t('backOffice.closures.emptyMessage'),
        }}
        renderItem={closure => <ClosureRow closure={closure} />}
      />
    </Workspace>
  );
}

function ClosureRow({ closure }: { closure: EditorClosure }) {
  const { formatDate, formatDistance } = useFormatters();
  const [nowMs] = useState(Date.now);
  const period = `${formatDate(closure.startsAt)} – ${formatDate(closure.endsAt)}`;

  return (
    <ItemRow
      to={getItemPath('closures', closure.id)}
      title={closure.note}
      subtitle={joinFacts([period, formatDistance(closure.lengthM)])}
    >
      <Tag name={closure.isUnmatched ? 'unmatched' : getClosureStatus(closure, nowMs)} />
    </ItemRow>
  );
}
