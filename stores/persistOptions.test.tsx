import AsyncStorage from '@react-native-async-storage/async-storage';
import { useThemeStore } from './themeStore';

it('finishes hydrating when the stored state is not JSON', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await AsyncStorage.setItem('theme', '{"state":');

  await useThemeStore.persist.rehydrate();

  expect(useThemeStore.persist.hasHydrated()).toBe(true);
});
