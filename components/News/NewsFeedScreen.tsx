export const NewsFeedScreen = () => null;
