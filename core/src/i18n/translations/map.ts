import { defineTranslations } from '../defineTranslations';

export const map = defineTranslations({}, {});
