import { defineTranslations } from '../defineTranslations';

export const common = defineTranslations({}, {});
