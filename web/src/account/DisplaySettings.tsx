import {
  LANGUAGE_SETTINGS,
  THEME_SETTINGS,
  updateSettings,
} from '@spokeway/core/settings/settingsSlice';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../components/common/SegmentedControl';
import { Stack } from '../components/common/Stack';

export function DisplaySettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);

  return (
    <Stack>
      <SegmentedControl
        label={t('account.theme')}
        isLabelVisible
        options={THEME_SETTINGS.map(value => ({ value, label: t(`account.themes.${value}`) }))}
        value={settings.theme}
        onChange={theme => dispatch(updateSettings({ theme }))}
      />
      <SegmentedControl
        label={t('account.language')}
        isLabelVisible
        options={LANGUAGE_SETTINGS.map(value => ({
          value,
          label: t(`account.languages.${value}`),
        }))}
        value={settings.language}
        onChange={language => dispatch(updateSettings({ language }))}
      />
    </Stack>
  );
}
