import type { Language } from '@spokeway/core/i18n/languages';

export interface Speech {
  /** Queues `text` behind what is being spoken. */
  speak(text: string, language: Language): void;
  stop(): void;
}

export interface KeepAwake {
  /** Keeps the screen on. Returns the function that releases it. */
  activate(): () => void;
}

export interface ForegroundService {
  /**
   * Keeps the app running with the screen off. Call it while the app is visible and has the
   * location permission. Returns the function that stops.
   */
  start(notification: { title: string; text: string }): () => void;
}
