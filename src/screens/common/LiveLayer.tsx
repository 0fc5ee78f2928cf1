export const LiveLayer = () => null;
