import { setUpTests } from 'react-native-reanimated';

setUpTests();

// On a cold cache, the first render also transpiles React Native's lazily loaded modules.
jest.setTimeout(60_000);

// Debounces, animations and cache expiry would otherwise outlive their test.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

// react-native-notifier mounts its default component, which uses a deprecated view.
const { warn } = console;
console.warn = (...args) => {
  if (!String(args[0]).startsWith('SafeAreaView has been deprecated')) {
    warn(...args);
  }
};
