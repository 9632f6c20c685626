import { selectionAsync } from 'expo-haptics';

export function tick(): void {
  // Many tablets have no vibration motor, and the lit row says the same.
  selectionAsync().catch(() => undefined);
}
