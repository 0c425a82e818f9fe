import { create } from 'zustand';

export const useSubscription = create(() => ({ subscribed: false }));

export const isSubscribed = (): boolean => useSubscription.getState().subscribed;

export const useSubscribed = (): boolean => useSubscription(({ subscribed }) => subscribed);
