export const BrandsScreen = () => null;
