import { defineTranslations } from '../defineTranslations';

export const places = defineTranslations({}, {});
