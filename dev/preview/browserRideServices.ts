import type { Platform } from '../../mobile/src/platform/platform';

export const browserRideServices: Pick<Platform, 'foregroundService' | 'keepAwake' | 'speech'> = {
  foregroundService: { start: () => () => {} },
  keepAwake: { activate: () => () => {} },
  speech: {
    speak(text, language) {
      console.info(`Voice: ${text}`);
      speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { lang: language }));
    },
    stop: () => speechSynthesis.cancel(),
  },
};
