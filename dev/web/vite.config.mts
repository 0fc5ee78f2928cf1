import {mergeConfig} from 'vite';
import base from '../../vite.config.mjs';

export default mergeConfig(base, {root: import.meta.dirname, logLevel: 'warn'});
