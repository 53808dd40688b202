import type { LucideIcon } from 'lucide-react-native';
import PillIcon from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import type { Reminder } from '@/domain/records';

export const REMINDER_TYPES: Reminder['type'][] = ['medication', 'appointment'];

export const REMINDER_ICONS: Record<Reminder['type'], LucideIcon> = { medication: PillIcon, appointment: Stethoscope };
