import type { components } from './api';

export type ApiSchemas = components['schemas'];
