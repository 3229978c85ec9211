import { setUpTests } from 'react-native-reanimated';

setUpTests();

// Debounces, animations and cache expiry would otherwise outlive their test.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

// react-native-notifier mounts a deprecated view, and the bottom sheet passes Reanimated's hooks
// dependency lists that only the web needs and looks for a native scroll view.
const LIBRARY_WARNINGS =
  /^SafeAreaView has been deprecated|Dependencies should only be used|find the scrollable node handle/;
const { warn } = console;
console.warn = (...args) => {
  if (!LIBRARY_WARNINGS.test(String(args[0]))) {
    warn(...args);
  }
};
