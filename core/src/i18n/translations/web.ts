import { defineTranslations } from '../defineTranslations';

export const web = defineTranslations({}, {});
