import { defineTranslations } from '../defineTranslations';

export const downloads = defineTranslations({}, {});
