export const DealerDetailScreen = () => null;
