import App from './App';
import {NotSetUp} from './src/config/NotSetUp';
import {readSettings} from './src/config/settings';
import {createPhonePlatform} from './src/platform/phone';
import {register} from './src/platform/phone/register';

/* global APP_ENV */
const {settings, faulty} = readSettings(APP_ENV);
register(
  settings ? <App platform={createPhonePlatform(settings)} /> : <NotSetUp faulty={faulty} />,
);
