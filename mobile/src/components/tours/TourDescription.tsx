import { SPACING } from '@spokeway/core/design/dimensions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLineLimit } from '../../theme/largeText';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

const COLLAPSED_LINE_COUNT = 3;
/** More than `COLLAPSED_LINE_COUNT` lines on the widest phone. */
const LONG_TEXT_LENGTH = 220;

/** A long text starts collapsed, so that the elevation chart stays in view. */
export function TourDescription({ text }: { text: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const lineLimit = useLineLimit(COLLAPSED_LINE_COUNT);

  if (isExpanded || text.length <= LONG_TEXT_LENGTH) {
    return <Text selectable>{text}</Text>;
  }
  return (
    <View style={styles.collapsed}>
      <Text numberOfLines={lineLimit}>{text.replace(/\s+/g, ' ')}</Text>
      <Button
        variant="text"
        label={t('tours.detail.readMore')}
        onPress={() => setIsExpanded(true)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  collapsed: { marginBottom: -SPACING.md },
  button: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
