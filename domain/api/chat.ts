export const CHAT_REFUSALS = [] as const;

export const chatActions = {};
