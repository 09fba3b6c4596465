export const NewsSearchScreen = () => null;
