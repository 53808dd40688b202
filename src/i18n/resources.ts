import { de } from './locales/de';
import { en } from './locales/en';

export const resources = { en: { translation: en }, de: { translation: de } };

export type Language = keyof typeof resources;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
