import type { ComponentType, PropsWithChildren } from 'react';

/** The native means by which the app lock hides the app's content. */
export interface PrivacyScreen {
  /** Fills the window with its children, above any native modal that is open when it mounts. */
  Overlay: ComponentType<PropsWithChildren>;
  /** While mounted, blanks a task switcher preview that is captured before `Overlay` can render. */
  PreviewBlocker: ComponentType;
}
