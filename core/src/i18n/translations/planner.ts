import { defineTranslations } from '../defineTranslations';

export const planner = defineTranslations({}, {});
