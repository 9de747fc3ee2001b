export const MoveMoneyScreen = () => null;
