export { OpenDataCredit } from './components/OpenDataCredit';
