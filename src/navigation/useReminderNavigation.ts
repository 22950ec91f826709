/** Opens the screen for a tapped notification. The tab navigator calls this once. */
export function useReminderNavigation(): void {}
