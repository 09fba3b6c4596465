export const FramedWebPage = () => null;
