import { useDisplayNameForm } from '@spokeway/core/account/accountForms';
import type { User } from '@spokeway/core/api/generated';
import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLineLimit } from '../../theme/largeText';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ModalSheet } from '../common/ModalSheet';
import { Text } from '../common/Text';
import { AccountField } from './AccountField';
import { SubmitButton } from './SubmitButton';
import { WelcomeIllustration } from './WelcomeIllustration';

const AVATAR_SIZE = 56;

export function UserCard({ user }: { user: User }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const [isEditing, setIsEditing] = useState(false);
  const emailLimit = useLineLimit(1);
  const nameLimit = useLineLimit(2);
  const [initial] = user.displayName.toUpperCase();
  const closeEditor = () => setIsEditing(false);

  return (
    <Card>
      <WelcomeIllustration />
      <View style={styles.row}>
        <View aria-hidden style={styles.avatar}>
          <Text variant="title" color="accent" allowFontScaling={false}>
            {initial}
          </Text>
        </View>
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={nameLimit}>
            {user.displayName}
          </Text>
          {user.email !== null && (
            <Text variant="label" color="textSecondary" numberOfLines={emailLimit}>
              {user.email}
            </Text>
          )}
          {user.socialProvider !== null && (
            <Text variant="label" color="textSecondary">
              {t('account.signedInWith', {
                provider: t(`account.providers.${user.socialProvider}`),
              })}
            </Text>
          )}
        </View>
        <IconButton
          icon="pencil-outline"
          color="accent"
          label={t('account.editName')}
          onPress={() => setIsEditing(true)}
        />
      </View>
      <ModalSheet title={t('account.editName')} isVisible={isEditing} onClose={closeEditor}>
        <DisplayNameForm currentName={user.displayName} onSaved={closeEditor} />
      </ModalSheet>
    </Card>
  );
}

function DisplayNameForm({ currentName, onSaved }: { currentName: string; onSaved(): void }) {
  const { t } = useTranslation();
  const form = useDisplayNameForm(currentName, onSaved);
  return (
    <>
      <AccountField form={form} name="displayName" autoFocus />
      <SubmitButton form={form} label={t('common.save')} />
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: SPACING.md,
      padding: SPACING.lg,
      paddingRight: SPACING.xs,
    },
    avatar: {
      alignItems: 'center',
      backgroundColor: colors.accentContainer,
      borderRadius: RADII.pill,
      height: AVATAR_SIZE,
      justifyContent: 'center',
      width: AVATAR_SIZE,
    },
    texts: { flex: 1 },
  });
