import type { AccessibilityProps } from 'react-native';

/** A screen reader on a tablet treats a row as one control, so the buttons inside it are offered as its actions. */
export function spokenActions(actions: readonly { label: string; onPress(): void }[]): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}
