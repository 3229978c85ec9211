import { defineTranslations } from '../defineTranslations';

export const backOffice = defineTranslations({}, {});
