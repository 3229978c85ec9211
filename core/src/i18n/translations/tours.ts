import { defineTranslations } from '../defineTranslations';

export const tours = defineTranslations({}, {});
