import { create } from 'zustand';

import type { Tabs, Turn } from './types';

// A phone runs one copy of the app, so it is always its turn.

export const useTurn = create<Turn>(() => 'writing');

export const mayWrite = (): boolean => true;

export const tabs: Tabs = { join: () => undefined, takeOver: () => Promise.resolve() };
