export const PriceAlertsScreen = () => null;
