import { GERMAN } from './de';
import { ENGLISH } from './en';
import { SPANISH } from './es';
import { FRENCH } from './fr';
import { ITALIAN } from './it';
import { DUTCH } from './nl';
import type { Vocabulary } from './types';

export const VOCABULARIES: Vocabulary[] = [ENGLISH, GERMAN, FRENCH, DUTCH, ITALIAN, SPANISH];
