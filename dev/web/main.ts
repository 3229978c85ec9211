import './systemFont.css';

import { startApp } from '../../web/src/app/startApp';
import { fakeSocialLogin } from '../preview/fakeSocialLogin';
import { exposeMap } from '../preview/previewMaps';

startApp({ socialLogin: fakeSocialLogin, onMapCreated: exposeMap });
