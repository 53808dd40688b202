export { convertFromKg, formatWeight } from './utils/weights';
