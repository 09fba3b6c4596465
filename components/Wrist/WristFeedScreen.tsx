export const WristFeedScreen = () => null;
