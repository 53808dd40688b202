export { SyncStatusPill } from './components/SyncStatusPill';
export { SyncStatusRow } from './components/SyncStatusRow';
