export const FinderResultScreen = () => null;
