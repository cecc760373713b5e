export { TeamLayout as default } from '@/components/shell/TeamLayout';

// A screen opened by a link has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
