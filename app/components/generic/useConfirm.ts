import {type OverlayControls, useOverlayControls} from './overlays';

export function useConfirm(): OverlayControls['confirm'] {
  return useOverlayControls().confirm;
}
