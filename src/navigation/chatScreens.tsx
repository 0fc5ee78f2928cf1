export const chatScreens = <></>;
