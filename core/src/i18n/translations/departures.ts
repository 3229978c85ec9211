import { defineTranslations } from '../defineTranslations';

export const departures = defineTranslations({}, {});
