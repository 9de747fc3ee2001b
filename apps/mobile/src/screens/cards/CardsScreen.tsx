export const CardsScreen = () => null;
