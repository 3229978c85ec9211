import { useNavigation } from '@react-navigation/native';
import { SPACING } from '@spokeway/core/design/dimensions';
import { useDownloadList } from '@spokeway/core/downloads/useDownloadList';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { OfflineNotice } from '../components/common/OfflineNotice';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { DownloadCard } from '../components/downloads/DownloadCard';
import { DownloadMenu } from '../components/downloads/DownloadMenu';
import { ImportProgressCard } from '../components/downloads/ImportProgressCard';
import { useGpxImport } from '../components/downloads/useGpxImport';
import { useIsOnline } from '../hooks/useIsOnline';
import { usePlatform } from '../platform/PlatformContext';

export function MyDownloadsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const source = useDownloadList(usePlatform().downloads, isOnline);
  const { startImport, isImporting, canImport } = useGpxImport();
  const [menu, setMenu] = useState({ downloadId: '', isVisible: false });
  const menuDownload = source.items?.find(({ id }) => id === menu.downloadId);
  const browseTours = () => navigation.navigate('Tabs', { screen: 'Tours' }, { pop: true });

  const importProps = { label: t('downloads.importGpx'), isDisabled: !canImport };
  const pinnedButton = (
    <Button {...importProps} icon="file-plus-outline" onPress={startImport} style={styles.fill} />
  );
  const emptyState = (
    <EmptyState title={t('downloads.emptyTitle')} message={t('downloads.emptyMessage')}>
      <Button label={t('downloads.browseTours')} onPress={browseTours} />
      <Button {...importProps} variant="tonal" onPress={startImport} />
    </EmptyState>
  );

  return (
    <Screen
      title={t('downloads.title')}
      isScrollable={false}
      actions={source.items?.length ? pinnedButton : null}
    >
      <ImportProgressCard />
      <PagedList
        source={source}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <DownloadCard
            download={item}
            onOpenMenu={() => setMenu({ downloadId: item.id, isVisible: true })}
          />
        )}
        ListHeaderComponent={<OfflineNotice style={styles.notice} />}
        emptyState={isImporting ? <View /> : emptyState}
      />
      {menuDownload && (
        <DownloadMenu
          download={menuDownload}
          isVisible={menu.isVisible}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: { marginBottom: SPACING.md },
});
