import { getErrorText } from '@spokeway/core/format/getErrorText';
import type { Position } from '@spokeway/core/geometry/position';
import { getPointName } from '@spokeway/core/planner/plannerTexts';
import { usePlannerSearch } from '@spokeway/core/planner/usePlannerSearch';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/common/ListRow';
import { SearchField } from '../../components/common/SearchField';
import { Text } from '../../components/common/Text';
import styles from './EditorMap.module.css';

/** Finds an address, a sight or a node to move the map to. */
export function MapSearch({ onSelect }: { onSelect(position: Position): void }) {
  const { t } = useTranslation();
  const inputRef = useRef<HTMLInputElement>(null);
  const [text, setText] = useState('');
  const { status, candidates, error } = usePlannerSearch(text, undefined);

  function select(position: Position) {
    setText('');
    inputRef.current?.focus();
    onSelect(position);
  }

  return (
    <div className={styles.search}>
      <SearchField
        ref={inputRef}
        label={t('backOffice.map.search')}
        value={text}
        onChange={setText}
        onKeyDown={({ key }) => key === 'Enter' && candidates[0] && select(candidates[0].point)}
      />
      {status !== 'idle' && status !== 'loading' && (
        <div className={styles.results}>
          {candidates.map(({ point, detail }, index) => (
            <ListRow
              key={index}
              title={getPointName(t, point)}
              subtitle={detail}
              onClick={() => select(point)}
            />
          ))}
          {status !== 'results' && (
            <Text role="status" size="label" isMuted>
              {error ? getErrorText(t, error) : t('backOffice.map.noResults')}
            </Text>
          )}
        </div>
      )}
    </div>
  );
}
