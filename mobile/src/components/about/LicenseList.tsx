import { FlashList } from '@shopify/flash-list';
import { getLicenseText, type LicenseEntry } from '@spokeway/core/about/licenses';
import { joinFacts } from '@spokeway/core/format/joinFacts';
import { useState } from 'react';

import CATALOG from '../../assets/licenses.json';
import { useBottomInset } from '../../hooks/useBottomInset';
import { ListRow } from '../common/ListRow';
import { ModalSheet } from '../common/ModalSheet';
import { Text } from '../common/Text';

/** Every library and font in the app. A row opens the full licence text. */
export default function LicenseList() {
  const paddingBottom = useBottomInset();
  const [openEntry, setOpenEntry] = useState<LicenseEntry | null>(null);

  return (
    <>
      <FlashList
        data={CATALOG.entries}
        contentContainerStyle={{ paddingBottom }}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={joinFacts([item.version, item.license])}
            onPress={() => setOpenEntry(item)}
          />
        )}
      />
      {openEntry && (
        <ModalSheet title={openEntry.name} isVisible onClose={() => setOpenEntry(null)}>
          <Text variant="label" selectable>
            {getLicenseText(CATALOG, openEntry)}
          </Text>
        </ModalSheet>
      )}
    </>
  );
}
