export function usePushWatch() {}
