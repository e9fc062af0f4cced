// Toasts need the animated numbers that only this entry of the CSS driver has.
export { createAnimations } from '@tamagui/animations-css/extras';
