export { fold, matchKey } from '../contest/fold';
