export const AddressScreen = () => null;
