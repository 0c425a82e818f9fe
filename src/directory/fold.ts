export { fold } from '../contest/fold';
