import { setUpTests } from 'react-native-reanimated';

setUpTests();

// Debounces, animations and cache expiry would otherwise outlive their test.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());
