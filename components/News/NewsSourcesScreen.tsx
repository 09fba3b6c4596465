export const NewsSourcesScreen = () => null;
