import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

/** Opens "Get home by train" for the rider's current position. */
export function GetHomeByTrainCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);

  return (
    <Card style={styles.card}>
      <ListRow
        icon="train"
        title={t('departures.train.title')}
        subtitle={t('departures.train.hint')}
        onPress={() => navigation.navigate('GetHomeByTrain')}
      />
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { backgroundColor: colors.accentContainer, borderColor: colors.accentContainer },
  });
