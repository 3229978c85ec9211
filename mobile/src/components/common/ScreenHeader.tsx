import { useNavigation } from '@react-navigation/native';
import { MIN_TOUCH_SIZE, SPACING } from '@spokeway/core/design/dimensions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** A short accent line above the title. */
  overline?: string;
  /** Icon buttons at the end of the header. */
  headerActions?: ReactNode;
}

/** Shows a back button on every screen that is not a tab. */
export function ScreenHeader({ title, overline, headerActions }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasBackButton = navigation.getState()?.type === 'stack' && navigation.canGoBack();

  return (
    <View style={styles.header}>
      {hasBackButton && (
        <View style={styles.row}>
          <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
          <View style={styles.row}>{headerActions}</View>
        </View>
      )}
      <View style={styles.row}>
        <View style={styles.texts}>
          {!!overline && (
            <Text variant="captionStrong" color="accent">
              {overline}
            </Text>
          )}
          <Text variant="display" role="heading" numberOfLines={2}>
            {title}
          </Text>
        </View>
        {!hasBackButton && headerActions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.xs },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
  },
  texts: { flex: 1, paddingHorizontal: SPACING.md },
});
