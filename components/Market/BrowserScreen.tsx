export const BrowserScreen = () => null;
