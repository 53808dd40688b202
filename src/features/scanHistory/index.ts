export { RecentScans } from './components/RecentScans';
