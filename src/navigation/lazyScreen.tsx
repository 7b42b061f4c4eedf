import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Page } from '@/components/ui/page';
import { Skeleton } from '@/components/ui/states';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- each screen types its own route
type AnyScreen = ComponentType<any>;

/** Like `React.lazy`, but a load that failed for want of a connection is tried again on the next mount. */
export function lazyScreen(load: () => Promise<{ default: AnyScreen }>): AnyScreen & { preload: () => void } {
  let loaded: { default: AnyScreen } | undefined;
  const fetchScreen = async (): Promise<{ default: AnyScreen }> => (loaded ??= await load());

  function LazyScreen(props: object): ReactElement {
    const [module, setModule] = useState(loaded);
    useEffect(() => {
      fetchScreen().then(setModule, (error: unknown) =>
        // Thrown while rendering, so that the screen's error boundary sees it.
        setModule(() => {
          throw error;
        }),
      );
    }, []);
    if (module) return <module.default {...props} />;
    return (
      <Page>
        <Skeleton />
      </Page>
    );
  }
  return Object.assign(LazyScreen, { preload: () => void fetchScreen().catch(() => {}) });
}
