import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';

import type { Language } from '@/i18n';

export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  language: 'system' | Language;
  weightUnit: 'kg' | 'lb';
  selectedPetId: string | null;
  /** The user who agreed to send text to the AI provider. */
  aiConsentUserId: string | null;
  hasSignedInBefore: boolean;
}

const initialState: Preferences = {
  appearance: 'system',
  language: 'system',
  weightUnit: getLocales()[0].measurementSystem === 'us' ? 'lb' : 'kg',
  selectedPetId: null,
  aiConsentUserId: null,
  hasSignedInBefore: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences: (state, action: PayloadAction<Partial<Preferences>>) => ({ ...state, ...action.payload }),
  },
});

export const { updatePreferences } = preferencesSlice.actions;
