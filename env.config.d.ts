export function appEnv(): Record<string, string>;
