/** The app allows every orientation only so that full-screen playback can ask for landscape. */
export const STACK_OPTIONS = { headerShown: false, orientation: 'portrait_up' } as const;
