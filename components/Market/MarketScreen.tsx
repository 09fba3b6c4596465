export const MarketScreen = () => null;
