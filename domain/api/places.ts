export const placeActions = {};
