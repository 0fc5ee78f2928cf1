import {NotSetUp} from '../src/config/NotSetUp';
import {readSettings} from '../src/config/settings';
import {createWebPlatform} from '../src/platform/web';
import {mount, renderPage} from './mount';

const {settings, faulty} = readSettings(APP_ENV);
if (settings) mount(createWebPlatform(settings));
else renderPage(<NotSetUp faulty={faulty} />);
