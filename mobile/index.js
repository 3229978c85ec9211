// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { AppRegistry } from 'react-native';

import { name } from './app.json';
import { NativeApp } from './src/NativeApp';

AppRegistry.registerComponent(name, () => NativeApp);
