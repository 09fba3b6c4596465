export const ReportsQueueScreen = () => null;
