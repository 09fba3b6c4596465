export const PhoneWebPage = () => null;
