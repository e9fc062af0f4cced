import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { KeyActions, WheelZoom } from './desktopInput';

/** One notch of a wheel, 100 px, zooms by about a fifth. A trackpad's pinch sends smaller steps. */
const ZOOM_PER_PIXEL = { wheel: 0.002, pinch: 0.01 };

/** Someone who tabbed to a control expects the keys to work that control. */
let tabbed = false;
addEventListener('keydown', event => void (tabbed ||= event.key === 'Tab'), true);
addEventListener('pointerdown', () => void (tabbed = false), true);

function belongsToTarget({ target, key }: KeyboardEvent): boolean {
  if (!(target instanceof Element)) return false;
  if (target.closest('input:not([readonly]), [aria-modal]')) return true;
  return tabbed && target.matches(key === ' ' ? '[role=button], [role=radio]' : '[role=slider]');
}

export function useKeys(actions: KeyActions): void {
  const focused = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const action = actions[event.shiftKey ? `Shift+${event.key}` : event.key];
    if (!action || event.ctrlKey || event.metaKey || event.altKey || belongsToTarget(event)) return;
    event.preventDefault();
    event.stopPropagation();
    // A key would put a focus ring on the button that was last clicked.
    if (!tabbed && event.target instanceof HTMLElement) event.target.blur();
    action();
  });
  useEffect(() => {
    if (!focused) return;
    addEventListener('keydown', onKey, true);
    return () => removeEventListener('keydown', onKey, true);
  }, [focused]);
}

export function useWheelZoom(element: RefObject<unknown>, onZoom: WheelZoom): void {
  const zoom = useEffectEvent(onZoom);
  useEffect(() => {
    const node = element.current as HTMLElement;
    const onWheel = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top } = node.getBoundingClientRect();
      const factor = Math.exp(-event.deltaY * ZOOM_PER_PIXEL[event.ctrlKey ? 'pinch' : 'wheel']);
      zoom(factor, { x: event.clientX - left, y: event.clientY - top });
    };
    node.addEventListener('wheel', onWheel, { passive: false });
    return () => node.removeEventListener('wheel', onWheel);
  }, [element]);
}
