import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { ThemeName } from '@/constants/colors';
import { createPersistOptions } from './persistOptions';

export type ThemePreference = ThemeName | 'system';

interface ThemeState {
  preference: ThemePreference;
}

export const useThemeStore = create<ThemeState>()(
  persist(
    (): ThemeState => ({ preference: 'system' }),
    createPersistOptions('theme', (state) => state),
  ),
);

export function setThemePreference(preference: ThemePreference): void {
  useThemeStore.setState({ preference });
}
