import { RIDING_TOUCH_SIZE, SPACING } from '@spokeway/core/design/dimensions';
import { updateSettings } from '@spokeway/core/settings/settingsSlice';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { IconButton } from '../common/IconButton';
import { useOpenTransit } from './useOpenTransit';

export function RideMapButtons() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { speech } = usePlatform();
  const openTransit = useOpenTransit();
  const isMuted = useAppSelector(state => state.settings.isVoiceMuted);

  function toggleMute() {
    speech.stop();
    dispatch(updateSettings({ isVoiceMuted: !isMuted }));
  }

  return (
    <View style={styles.column}>
      <IconButton
        variant="floating"
        size={RIDING_TOUCH_SIZE}
        icon={isMuted ? 'volume-off' : 'volume-high'}
        color={isMuted ? 'error' : 'text'}
        label={t(isMuted ? 'guidance.unmute' : 'guidance.mute')}
        onPress={toggleMute}
      />
      <IconButton
        variant="floating"
        size={RIDING_TOUCH_SIZE}
        icon="train"
        label={t('guidance.menu.departures')}
        onPress={() => openTransit('Departures')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'flex-end', gap: SPACING.sm, marginTop: SPACING.md },
});
