import { SPACING } from '@spokeway/core/design/dimensions';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../common/Card';
import { Text } from '../common/Text';

/** A heading above a card of `ListRow`s. */
export function ProfileSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.section}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <Card hasDividers>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm, marginTop: SPACING.xs } });
