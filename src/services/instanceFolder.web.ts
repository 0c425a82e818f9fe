import type { InstanceFolder } from '../db/mmkvStorage';

// In a browser, MMKV keeps each value in localStorage under "<instance>\<key>".
export const instanceFolder: InstanceFolder = {
  list: () => [...new Set(Object.keys(localStorage).map((key) => key.split('\\')[0] ?? ''))],
};
