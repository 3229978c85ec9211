import { useChangeDefaultMapStyle } from '@spokeway/core/account/accountHooks';
import {
  LANGUAGE_SETTINGS,
  THEME_SETTINGS,
  updateSettings,
} from '@spokeway/core/settings/settingsSlice';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { OptionSheet, type SheetOption } from '../common/OptionSheet';
import { useMapStyleChoice } from '../planner/useMapStyleChoice';
import { ProfileSection } from './ProfileSection';

export function SettingsSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  const changeMapStyle = useChangeDefaultMapStyle(useBanner());
  const mapStyleChoice = useMapStyleChoice(settings.defaultMapStyle, changeMapStyle);

  return (
    <ProfileSection title={t('account.settings')}>
      <SettingRow icon="layers-outline" title={t('account.defaultMapStyle')} {...mapStyleChoice} />
      <SettingRow
        icon="theme-light-dark"
        title={t('account.theme')}
        options={THEME_SETTINGS.map(value => ({ value, label: t(`account.themes.${value}`) }))}
        selectedValue={settings.theme}
        onSelect={theme => dispatch(updateSettings({ theme }))}
      />
      <SettingRow
        icon="translate"
        title={t('account.language')}
        options={LANGUAGE_SETTINGS.map(value => ({
          value,
          label: t(`account.languages.${value}`),
        }))}
        selectedValue={settings.language}
        onSelect={language => dispatch(updateSettings({ language }))}
      />
    </ProfileSection>
  );
}

interface SettingRowProps<Value> {
  icon: IconName;
  title: string;
  options: SheetOption<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

function SettingRow<Value extends string>(props: SettingRowProps<Value>) {
  const { icon, title, options, selectedValue, onSelect } = props;
  const [isOpen, setIsOpen] = useState(false);
  const subtitle = options.find(option => option.value === selectedValue)?.label;

  return (
    <>
      <ListRow icon={icon} title={title} subtitle={subtitle} onPress={() => setIsOpen(true)} />
      <OptionSheet
        title={title}
        options={options}
        selectedValue={selectedValue}
        isVisible={isOpen}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
