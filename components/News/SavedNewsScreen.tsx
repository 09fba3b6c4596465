export const SavedNewsScreen = () => null;
