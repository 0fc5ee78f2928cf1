export const STAFF_REFUSALS = [] as const;

export const staffActions = {};
