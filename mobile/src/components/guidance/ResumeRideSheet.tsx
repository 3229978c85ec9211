import { SPACING } from '@spokeway/core/design/dimensions';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { selectRidePlan } from '@spokeway/core/guidance/guidanceSelectors';
import { discardRide } from '@spokeway/core/guidance/ridePlanSlice';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { ModalSheet } from '../common/ModalSheet';

/** Offers the ride that was under way when the app's process ended. */
export function ResumeRideSheet({ onResume }: { onResume(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDistance } = useFormatters();
  const title = useAppSelector(state => selectRidePlan(state)?.title ?? '');
  const traveledM = useAppSelector(state => state.guidance.session?.traveledM ?? 0);
  const [isVisible, setIsVisible] = useState(true);

  return (
    <ModalSheet
      title={t('guidance.resume.title')}
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
    >
      <Card>
        <ListRow
          icon="bike"
          title={title}
          subtitle={t('guidance.resume.progress', { distance: formatDistance(traveledM) })}
        />
      </Card>
      <View style={styles.buttons}>
        <Button icon="navigation-variant" label={t('guidance.resume.action')} onPress={onResume} />
        <Button
          variant="text"
          label={t('guidance.resume.discard')}
          onPress={() => dispatch(discardRide())}
        />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.sm } });
