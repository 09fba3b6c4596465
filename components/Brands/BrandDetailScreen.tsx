export const BrandDetailScreen = () => null;
