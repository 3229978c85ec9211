import { createInstance, type i18n } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { about } from './translations/about';
import { account } from './translations/account';
import { backOffice } from './translations/backOffice';
import { common } from './translations/common';
import { departures } from './translations/departures';
import { downloads } from './translations/downloads';
import { errors } from './translations/errors';
import { guidance } from './translations/guidance';
import { map } from './translations/map';
import { openingHours } from './translations/openingHours';
import { places } from './translations/places';
import { planner } from './translations/planner';
import { route } from './translations/route';
import { tours } from './translations/tours';
import { web } from './translations/web';
import { webBrowsing } from './translations/webBrowsing';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

function getTranslations(language: Language) {
  return {
    about: about[language],
    account: account[language],
    backOffice: backOffice[language],
    common: common[language],
    departures: departures[language],
    downloads: downloads[language],
    errors: errors[language],
    guidance: guidance[language],
    map: map[language],
    openingHours: openingHours[language],
    places: places[language],
    planner: planner[language],
    route: route[language],
    tours: tours[language],
    web: web[language],
    webBrowsing: webBrowsing[language],
  };
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof getTranslations> };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.use(initReactI18next).init({
    lng: language,
    initAsync: false,
    resources: {
      en: { translation: getTranslations('en') },
      de: { translation: getTranslations('de') },
    },
    // React escapes text on output.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return instance;
}
