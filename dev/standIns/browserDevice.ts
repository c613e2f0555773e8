import type { Device } from '@ringbook/phone/services/device';

/** Records haptics and the wake lock as data attributes on <body>, where tests can read them. */
export const browserDevice: Device = {
  playHaptic(kind) {
    document.body.dataset.haptics = `${document.body.dataset.haptics ?? ''} ${kind}`.trim();
  },
  keepScreenAwake() {
    document.body.dataset.screen = 'awake';
    return () => {
      document.body.dataset.screen = 'may sleep';
    };
  },
};
