export const ComposeModal = () => null;
