// Naming the two lets the bundler drop the rest of Sentry from the part that loads on demand.
export {captureException, init} from '@sentry/browser';
