export const NewsDetailScreen = () => null;
