const {existsSync, readFileSync} = require('node:fs');
const {join} = require('node:path');
const {parseEnv} = require('node:util');

const file = join(__dirname, '.env');

/** The root `.env` under the process's own variables. Vite, Metro, Gradle and CocoaPods all ask here. */
function readEnv(prefix) {
  const all = {...(existsSync(file) ? parseEnv(readFileSync(file, 'utf8')) : {}), ...process.env};
  return Object.fromEntries(
    Object.entries(all).filter(([name, value]) => name.startsWith(prefix) && value),
  );
}

/** Built into the app, where anyone can read them. */
exports.appEnv = () => readEnv('GINHAWA_APP_');

/** For the native projects, which also sign the app and claim the web address's links. */
exports.nativeEnv = () => {
  const env = readEnv('GINHAWA_');
  return {...env, linkHost: env.GINHAWA_APP_WEB_URL && new URL(env.GINHAWA_APP_WEB_URL).hostname};
};
