export const MovementNotices = () => null;
