/** localStorage: the simulated permission, a PushPermission. */
export const PUSH_PERMISSION_KEY = 'browser-push/permission';
/** localStorage: this browser's simulated device token. */
export const PUSH_TOKEN_KEY = 'browser-push/token';
/** sessionStorage: the PushData of a tapped notification that the app has not handled yet. */
export const PUSH_TAP_KEY = 'browser-push/tap';
/** Dispatched on window after PUSH_TAP_KEY is set. */
export const PUSH_TAP_EVENT = 'browser-push-tap';
