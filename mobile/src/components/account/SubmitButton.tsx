import type { AccountForm } from '@spokeway/core/account/useAccountForm';
import { SPACING } from '@spokeway/core/design/dimensions';
import { StyleSheet, View } from 'react-native';

import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** Shows the error of the last attempt above the button, where the keyboard cannot cover it. */
export function SubmitButton({ form, label }: { form: AccountForm; label: string }) {
  return (
    <View style={styles.container}>
      {!!form.errorText && <Notice tone="error" message={form.errorText} />}
      <Button label={label} isLoading={form.isSubmitting} onPress={form.submit} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.md, width: '100%' } });
