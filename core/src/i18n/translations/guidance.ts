import { defineTranslations } from '../defineTranslations';

export const guidance = defineTranslations({}, {});
