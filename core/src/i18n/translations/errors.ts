import { defineTranslations } from '../defineTranslations';

export const errors = defineTranslations({}, {});
