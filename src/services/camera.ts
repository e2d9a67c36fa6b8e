import type { Ref } from 'react';

/** `undetermined`: the system will show its prompt. `denied`: only the Settings app can grant access. */
export type CameraPermission = 'granted' | 'undetermined' | 'denied';

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
}

export interface CameraHandle {
  /** Returns the URI of a temporary JPEG, which the caller deletes. Call it only after `onReady`. */
  takePhoto(): Promise<string>;
}

/** The preview fills its parent, which must be 3:4 or 4:3 because iOS crops the photo to that shape. */
export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  onReady: () => void;
  /** The device has no camera, or it failed to start. */
  onUnavailable: () => void;
}
