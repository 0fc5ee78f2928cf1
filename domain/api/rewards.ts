export const REWARD_REFUSALS = [] as const;

export const rewardActions = {};
