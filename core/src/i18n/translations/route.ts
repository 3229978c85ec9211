import { defineTranslations } from '../defineTranslations';

export const route = defineTranslations({}, {});
