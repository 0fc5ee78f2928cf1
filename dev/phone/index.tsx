import App from '../../App';
import {createPhonePlatform} from '../../src/platform/phone';
import {register} from '../../src/platform/phone/register';
import {connectEmulators, emulatorSettings} from '../connectEmulators';
import {DEV_PORTS} from '../stack/ports';
import {createNotifeePush} from './notifeePush';

const platform = createPhonePlatform({
  ...emulatorSettings(DEV_PORTS),
  mapsKey: APP_ENV.GINHAWA_APP_MAPS_KEY,
});
connectEmulators(platform.firebase, DEV_PORTS);
register(<App platform={{...platform, push: createNotifeePush()}} />);
