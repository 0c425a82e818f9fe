import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactElement } from 'react';

// A phone keeps a covered screen laid out and out of reach by itself.
export const KEEP_LAID_OUT: NativeStackNavigationOptions = {};

export const Coverable = ({ children }: PropsWithChildren): ReactElement => <>{children}</>;
