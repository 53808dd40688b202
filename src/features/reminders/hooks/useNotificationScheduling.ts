export function useNotificationScheduling(): void {}
