export const PhoneMap = () => null;
