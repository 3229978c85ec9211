import { PLAN_MODES } from '@spokeway/core/planner/plan';
import { usePlanModeSwitch } from '@spokeway/core/planner/usePlanModeSwitch';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { ConfirmDialog } from '../common/ConfirmDialog';

export function PlanModeChips() {
  const { t } = useTranslation();
  const { planMode, requestPlanMode, confirmation } = usePlanModeSwitch();

  return (
    <View role="group" aria-label={t('planner.planModeLabel')} style={styles.group}>
      <ChipRow>
        {PLAN_MODES.map(mode => (
          <Chip
            key={mode}
            isFloating
            label={t(`planner.planMode.${mode}`)}
            isSelected={mode === planMode}
            onPress={() => requestPlanMode(mode)}
          />
        ))}
      </ChipRow>
      {confirmation && <ConfirmDialog isVisible {...confirmation} />}
    </View>
  );
}

const styles = StyleSheet.create({ group: { alignSelf: 'flex-start', maxWidth: '100%' } });
