export { RecentScans } from './components/RecentScans';
export { describeFoodRow } from './utils/describeFoodRow';
