import type { ViewProps } from 'react-native';

const DIRECTIONS: Partial<Record<string, 1 | -1>> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

type Step = (direction: 1 | -1) => void;

/** Lets a keyboard reach a control and adjust it. */
export function arrowKeys(step: Step): Pick<ViewProps, 'tabIndex' | 'onKeyDown'> {
  return {
    tabIndex: 0,
    onKeyDown: ({ nativeEvent }) => {
      const direction = DIRECTIONS[nativeEvent.key];
      if (direction) step(direction);
    },
  };
}

/** Makes a control of our own a slider to keyboards and screen readers. */
export function adjustable(
  step: Step,
  value: { min: number; max: number; now: number; text: string },
): ViewProps {
  return {
    ...arrowKeys(step),
    accessible: true,
    // iOS gives `role="slider"` no trait, and any `role` would override this.
    role: undefined,
    accessibilityRole: 'adjustable',
    'aria-valuemin': Math.round(value.min),
    'aria-valuemax': Math.round(value.max),
    'aria-valuenow': Math.round(value.now),
    'aria-valuetext': value.text,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      step(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
