export const FinderHistoryScreen = () => null;
