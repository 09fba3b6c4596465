export const BlockedMembersScreen = () => null;
