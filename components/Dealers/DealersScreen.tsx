export const DealersScreen = () => null;
