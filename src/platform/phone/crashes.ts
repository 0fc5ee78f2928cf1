import {captureException, init} from '@sentry/react-native';
import {crashReportOptions} from '../crashReports';
import type {Platform} from '../types';

export function startCrashReports(dsn: string | undefined): Platform['reportCrash'] {
  if (!dsn) return error => console.error(error);
  init(crashReportOptions(dsn));
  return error => void captureException(error);
}
