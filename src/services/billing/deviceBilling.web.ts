export { testStore as billing } from './testStore';
