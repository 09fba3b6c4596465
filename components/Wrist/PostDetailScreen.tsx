export const PostDetailScreen = () => null;
