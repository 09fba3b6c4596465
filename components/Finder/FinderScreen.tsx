export const FinderScreen = () => null;
