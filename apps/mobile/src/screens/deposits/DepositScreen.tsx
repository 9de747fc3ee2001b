export const DepositScreen = () => null;
