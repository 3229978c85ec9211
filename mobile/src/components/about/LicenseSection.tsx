import { joinFacts } from '@spokeway/core/tours/tourTexts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import LIBRARIES from '../../assets/licenses.json';
import { ProfileSection } from '../account/ProfileSection';
import { ListRow } from '../common/ListRow';
import { ModalSheet } from '../common/ModalSheet';
import { Text } from '../common/Text';
import { LinkRow } from './LinkRow';

const OPEN_FONT_LICENSE = { name: 'SIL Open Font License 1.1', url: 'https://openfontlicense.org' };
const APACHE_LICENSE = {
  name: 'Apache License 2.0',
  url: 'https://www.apache.org/licenses/LICENSE-2.0',
};

const FONTS = [
  { name: 'Comfortaa', author: 'The Comfortaa Project Authors', license: OPEN_FONT_LICENSE },
  { name: 'Noto Sans', author: 'The Noto Project Authors', license: OPEN_FONT_LICENSE },
  { name: 'Material Design Icons', author: 'Pictogrammers', license: APACHE_LICENSE },
];

export function LicenseSection() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ProfileSection title={t('about.licenses')}>
        {FONTS.map(({ name, author, license }) => (
          <LinkRow
            key={name}
            icon="format-font"
            title={name}
            subtitle={`© ${author}, ${license.name}`}
            url={license.url}
          />
        ))}
        <ListRow
          icon="code-tags"
          title={t('about.libraries')}
          subtitle={t('about.libraryCount', { libraryCount: LIBRARIES.length })}
          onPress={() => setIsSheetOpen(true)}
        />
      </ProfileSection>
      <ModalSheet
        title={t('about.libraries')}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        {LIBRARIES.map(({ name, license, copyright }) => (
          <View key={name} accessible>
            <Text variant="labelStrong">{name}</Text>
            <Text variant="label" color="textSecondary">
              {joinFacts([license, copyright])}
            </Text>
          </View>
        ))}
      </ModalSheet>
    </>
  );
}
