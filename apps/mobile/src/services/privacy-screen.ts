import type { ComponentType, PropsWithChildren } from 'react';

/** The native means by which the app lock hides the app's content. */
export interface PrivacyScreen {
  /** Fills the window with its children, above any native modal that is open when it mounts. */
  Overlay: ComponentType<PropsWithChildren>;
  /** Blanks the task switcher's preview where it is captured before the app can render a cover. */
  setPreviewHidden(isHidden: boolean): Promise<void>;
}
