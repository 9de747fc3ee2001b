export const PrivacyCover = () => null;
