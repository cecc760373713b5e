import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

// FlashList renders no row until it has measured itself, which a test renderer cannot do.
// FlatList's timer for further rows would update outside act(), so all rows render at once.
jest.mock('@shopify/flash-list', () => ({
  ...jest.requireActual('@shopify/flash-list'),
  FlashList: class extends require('react-native').FlatList {
    static defaultProps = { initialNumToRender: 1000, updateCellsBatchingPeriod: 3_600_000 };
  },
}));

// Screens render without a navigator; a test reads navigation from the router's mock functions.
jest.mock('expo-router', () => {
  const { useEffect } = require('react');
  const methodNames = ['push', 'navigate', 'replace', 'back', 'dismissTo', 'setParams'];
  const router = Object.fromEntries(methodNames.map((name) => [name, jest.fn()]));
  router.canGoBack = () => true;
  const navigation = { setOptions: jest.fn(), addListener: () => () => {} };
  return {
    router,
    useRouter: () => router,
    useNavigation: () => navigation,
    useLocalSearchParams: jest.fn(() => ({})),
    usePathname: () => '/',
    useIsFocused: () => true,
    useFocusEffect: (effect) => useEffect(effect, [effect]),
    useScrollToTop: () => {},
    Stack: { Screen: () => null },
    Redirect: jest.fn(() => null),
    ThemeProvider: ({ children }) => children,
    DarkTheme: { colors: {} },
    DefaultTheme: { colors: {} },
  };
});

require('react-native-reanimated').setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// TanStack Query's retention timers would keep the process alive after the last test.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    timer.unref?.();
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(() => jest.clearAllMocks());
