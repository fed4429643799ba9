import type { PressableProps } from 'react-native';

/** What a screen reader offers in place of a gesture. */
export interface AccessibilityAction {
  name: string;
  label: string;
  onPerform: () => void;
}

export function getAccessibilityActionProps(
  actions: readonly AccessibilityAction[],
): Pick<PressableProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.onPerform(),
  };
}
