import {crashReportOptions} from '../crashReports';
import type {Platform} from '../types';

export function startCrashReports(dsn: string | undefined): Platform['reportCrash'] {
  if (!dsn) return error => console.error(error);
  const report = import('./sentry').then(
    ({init, captureException}) => {
      init(crashReportOptions(dsn));
      return captureException;
    },
    () => console.error,
  );
  return error => void report.then(send => send(error));
}
