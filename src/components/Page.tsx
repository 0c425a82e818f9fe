import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Snackbar } from './Snackbar';

export interface PageProps extends PropsWithChildren {
  /** False where the content is a list, or fills the page. It then sets its own padding. */
  readonly scroll?: boolean;
  /** Lifts the limit of 720 dp. */
  readonly wide?: boolean;
  /** Pinned beneath the content: the page's main action. */
  readonly footer?: ReactNode;
}

/** The body of a screen or of a hub tab. */
export function Page({ scroll = true, wide = false, footer, children }: PageProps) {
  return (
    <View className={`w-full flex-1 self-center ${wide ? '' : 'max-w-[720px]'}`}>
      <View className="flex-1">
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow gap-4 px-4 pb-4 pt-2">
            {children}
          </ScrollView>
        ) : (
          children
        )}
        <Snackbar />
      </View>
      {footer && <View className="gap-2 px-4 pb-3 pt-2">{footer}</View>}
    </View>
  );
}
