export const DealerBrowseScreen = () => null;
