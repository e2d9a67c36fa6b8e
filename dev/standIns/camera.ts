import type { Camera, CameraPermission } from '../../src/services/camera';

/** `camera=denied|undetermined` sets the initial permission. Asking for it or opening Settings grants it. */
export function createPreviewCamera(parameters: URLSearchParams): Camera {
  const mode = parameters.get('camera');
  let permission: CameraPermission = mode === 'denied' || mode === 'undetermined' ? mode : 'granted';

  return {
    getPermission: async () => permission,

    async requestPermission() {
      permission = 'granted';
      return permission;
    },

    async openSettings() {
      permission = 'granted';
      // AppState reports this event as a return to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}
