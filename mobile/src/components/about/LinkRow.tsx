import { Linking } from 'react-native';

import { useBanner } from '../../hooks/useBanner';
import { Icon, type IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';

interface LinkRowProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  url: string;
}

/** A row that opens `url` outside the app. */
export function LinkRow({ url, ...rowProps }: LinkRowProps) {
  const { showErrorBanner } = useBanner();
  return (
    <ListRow
      {...rowProps}
      trailing={<Icon name="open-in-new" size={18} color="textSecondary" />}
      onPress={() => Linking.openURL(url).catch(showErrorBanner)}
    />
  );
}
