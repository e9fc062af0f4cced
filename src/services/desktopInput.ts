import type { RefObject } from 'react';
import type { Point } from '../types/geometry';

/** By `KeyboardEvent.key`, with `Shift+` in front where it is held. */
export type KeyActions = Partial<Record<string, () => void>>;
/** `at` is in points from the element's top-left corner. */
export type WheelZoom = (factor: number, at: Point) => void;

// A phone has no wheel, and its keyboard belongs to the system. The web twin does the work.

export function useKeys(_actions: KeyActions): void {}

export function useWheelZoom(_element: RefObject<unknown>, _onZoom: WheelZoom): void {}
