import type { ComponentProps, ReactNode } from 'react';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useRefreshConsole } from '@/hooks/useConsole';
import { useIsWide } from '@/hooks/useIsWide';

type ConsoleListProps<Item> = ComponentProps<typeof PagedList<Item>> & {
  /** The bar of a screen that covers the drawer. */
  screenHeader?: ReactNode;
};

/** A console screen that is one list, in two columns when wide. */
export function ConsoleList<Item>({ screenHeader, ...props }: ConsoleListProps<Item>): ReactNode {
  const isWide = useIsWide();
  const refreshConsole = useRefreshConsole();
  return (
    <Screen scroll={false} width="wide" header={screenHeader}>
      <PagedList columnCount={isWide ? 2 : 1} onRefresh={refreshConsole} {...props} />
    </Screen>
  );
}
