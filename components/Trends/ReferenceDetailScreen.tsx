export const ReferenceDetailScreen = () => null;
