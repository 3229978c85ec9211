import { browserSocialLogin } from './account/browserSocialLogin';
import { startApp } from './app/startApp';

startApp({ socialLogin: browserSocialLogin });
