import type { ViewProps } from 'react-native';

interface SliderDescription {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  valueText: string;
  onStep(direction: 1 | -1): void;
  extraActions?: { name: string; label: string; onActivate(): void }[];
}

/** Returns the properties that let a screen reader announce and adjust a dragged control. */
export function getSliderAccessibility({
  label,
  value,
  minimum,
  maximum,
  valueText,
  onStep,
  extraActions = [],
}: SliderDescription): ViewProps {
  return {
    accessible: true,
    // iOS derives no trait from `role: 'slider'`, so VoiceOver could not adjust the control.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    // The native values are integers, so the position is given as a percentage.
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(((value - minimum) / (maximum - minimum)) * 100),
    'aria-valuetext': valueText,
    accessibilityActions: [
      { name: 'increment' },
      { name: 'decrement' },
      ...extraActions.map(action => ({ name: action.name, label: action.label })),
    ],
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      if (actionName === 'increment' || actionName === 'decrement') {
        onStep(actionName === 'increment' ? 1 : -1);
      }
      extraActions.find(action => action.name === actionName)?.onActivate();
    },
  };
}
