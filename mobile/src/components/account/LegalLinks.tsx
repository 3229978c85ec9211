import { useGetClientConfigQuery } from '@spokeway/core/api/generated';
import { SPACING } from '@spokeway/core/design/dimensions';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { useBanner } from '../../hooks/useBanner';
import { Button } from '../common/Button';

/** Links to whichever of its terms and privacy policy the operator has configured. */
export function LegalLinks() {
  const { t } = useTranslation();
  const { showErrorBanner } = useBanner();
  const { data: config } = useGetClientConfigQuery();
  const links = [
    { label: t('account.terms'), url: config?.termsUrl },
    { label: t('account.privacy'), url: config?.privacyUrl },
  ];

  return (
    <View style={styles.row}>
      {links.map(({ label, url }) =>
        url ? (
          <Button
            key={label}
            variant="text"
            label={label}
            onPress={() => Linking.openURL(url).catch(showErrorBanner)}
          />
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.lg, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
