import type { AccessibilityProps } from 'react-native';

export interface SpokenAction {
  label: string;
  /** The system's own name for the action, where it has one. */
  name?: string;
  onPress(): void;
}

/** A screen reader on a tablet treats a row as one control, so the buttons inside it are offered as its actions. */
export function spokenActions(actions: readonly SpokenAction[]): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label, name = label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label, name = label }) => name === nativeEvent.actionName)?.onPress(),
  };
}
