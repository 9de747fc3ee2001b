export const UnsentNotice = () => null;
