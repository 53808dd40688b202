export const emergencyCard = {};
