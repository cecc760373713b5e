export function usePushLifecycle(): void {}
