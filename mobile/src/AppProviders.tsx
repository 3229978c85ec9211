import { createI18n } from '@spokeway/core/i18n/createI18n';
import { resolveLanguage } from '@spokeway/core/i18n/resolveLanguage';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { type PropsWithChildren, useEffect, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { NotifierWrapper } from 'react-native-notifier';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import type { Platform } from './platform/platform';
import { PlatformContext, usePlatform } from './platform/PlatformContext';
import { CrashScreen } from './screens/CrashScreen';
import type { PhoneStore } from './store/createPhoneStore';
import { subscribeToDeviceState } from './store/subscribeToDeviceState';
import { ThemeProvider } from './theme/ThemeProvider';

interface AppProvidersProps extends PhoneStore, PropsWithChildren {
  platform: Platform;
}

export function AppProviders({ platform, store, persistor, children }: AppProvidersProps) {
  useEffect(() => subscribeToDeviceState(store.dispatch, platform.connectivity), [platform, store]);

  return (
    <PlatformContext value={platform}>
      <StoreProvider store={store}>
        <PersistGate persistor={persistor}>
          <LanguageProvider>
            <ThemeProvider>
              <GestureHandlerRootView>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <NotifierWrapper>{children}</NotifierWrapper>
                </ErrorBoundary>
              </GestureHandlerRootView>
            </ThemeProvider>
          </LanguageProvider>
        </PersistGate>
      </StoreProvider>
    </PlatformContext>
  );
}

function LanguageProvider({ children }: PropsWithChildren) {
  const { getLanguageTags } = usePlatform();
  const setting = useAppSelector(state => state.settings.language);
  const language = resolveLanguage(setting, getLanguageTags());
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
