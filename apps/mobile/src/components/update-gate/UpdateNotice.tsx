export const UpdateNotice = () => null;
