import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './App';
import { nativePlatform } from './platform/nativePlatform';

export function NativeApp() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App platform={nativePlatform} />
    </SafeAreaProvider>
  );
}
