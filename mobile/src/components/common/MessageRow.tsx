import type { Palette } from '@spokeway/core/design/colors';
import { SPACING } from '@spokeway/core/design/dimensions';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../theme/largeText';
import { Text } from './Text';

const MIN_MESSAGE_WIDTH = 170;

interface MessageRowProps extends PropsWithChildren {
  message: string;
  color?: keyof Palette;
}

/** `children` is the message's action. It moves below a message that would become too narrow. */
export function MessageRow({ message, color, children }: MessageRowProps) {
  const flexBasis = useIsLargeText() ? '100%' : MIN_MESSAGE_WIDTH;
  return (
    <View style={styles.row}>
      <Text variant="labelStrong" color={color} style={[styles.message, { flexBasis }]}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: SPACING.md,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: SPACING.md,
    rowGap: SPACING.sm,
  },
  message: { flexGrow: 1, flexShrink: 1 },
});
