import { changeDefaultMapStyle } from '@spokeway/core/account/accountActions';
import { useGetRegionQuery } from '@spokeway/core/api/generated';
import { LANGUAGES } from '@spokeway/core/i18n/createI18n';
import { getConfiguredMapStyles, MAP_STYLES } from '@spokeway/core/map/mapStyles';
import type { MapStyle } from '@spokeway/core/map/mapViewProps';
import { updateSettings } from '@spokeway/core/settings/settingsSlice';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { usePlatform } from '../../platform/PlatformContext';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { OptionSheet, type SheetOption } from '../common/OptionSheet';
import { ProfileSection } from './ProfileSection';

const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;

export function SettingsSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  const { showBanner } = useBanner();
  const isConfigured = getConfiguredMapStyles({
    mapboxAccessToken: usePlatform().buildSettings.mapboxAccessToken,
    cityMap: useGetRegionQuery().data?.cityMap,
  });

  function changeMapStyle(mapStyle: MapStyle) {
    dispatch(changeDefaultMapStyle(mapStyle)).catch(() =>
      showBanner(t('account.mapStyleNotSynced'), { tone: 'warning' }),
    );
  }

  return (
    <ProfileSection title={t('account.settings')}>
      <SettingRow
        icon="layers-outline"
        title={t('account.defaultMapStyle')}
        options={MAP_STYLES.map(value => ({
          value,
          label: t(`planner.mapStyle.${value}`),
          description: isConfigured[value] ? undefined : t('planner.mapStyle.notConfigured'),
        }))}
        value={settings.defaultMapStyle}
        onChange={changeMapStyle}
      />
      <SettingRow
        icon="theme-light-dark"
        title={t('account.theme')}
        options={THEME_SETTINGS.map(value => ({ value, label: t(`account.themes.${value}`) }))}
        value={settings.theme}
        onChange={theme => dispatch(updateSettings({ theme }))}
      />
      <SettingRow
        icon="translate"
        title={t('account.language')}
        options={LANGUAGE_SETTINGS.map(value => ({
          value,
          label: t(`account.languages.${value}`),
        }))}
        value={settings.language}
        onChange={language => dispatch(updateSettings({ language }))}
      />
    </ProfileSection>
  );
}

interface SettingRowProps<Value> {
  icon: IconName;
  title: string;
  options: SheetOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

function SettingRow<Value extends string>(props: SettingRowProps<Value>) {
  const { icon, title, options, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const subtitle = options.find(option => option.value === value)?.label;

  return (
    <>
      <ListRow icon={icon} title={title} subtitle={subtitle} onPress={() => setIsOpen(true)} />
      <OptionSheet
        title={title}
        options={options}
        selectedValue={value}
        isVisible={isOpen}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
