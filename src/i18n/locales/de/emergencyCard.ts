import type { emergencyCard as englishEmergencyCard } from '../en/emergencyCard';

export const emergencyCard: typeof englishEmergencyCard = {};
