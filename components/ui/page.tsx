import { HeaderHeightContext } from '@react-navigation/elements';
import { NavigationContext } from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  FlatList,
  InteractionManager,
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  View,
  type FlatListProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PressArea, PressAreaContext } from './press/area';

/** 20 px gutters, 12 px between cards, and a centred column on wide screens. */
export const COLUMN = 'w-full max-w-2xl self-center';
const CONTENTS = `${COLUMN} grow p-5`;

interface PageProps {
  /** Turns on pull to refresh, which the web doesn't have. */
  onRefresh?: () => Promise<unknown>;
  /** Stays in view at the bottom, above the keyboard: the place for a screen's main action. */
  footer?: ReactNode;
}

export function Page({ onRefresh, footer, children }: PropsWithChildren<PageProps>): ReactElement {
  const area = usePressArea();
  const ref = useCallback((scroller: ScrollView | null) => area.setContents(contentsOf(scroller)), [area]);
  return (
    <Frame area={area} footer={footer}>
      <ScrollView
        ref={ref}
        onScroll={area.onScroll}
        onContentSizeChange={area.onContentSizeChange}
        refreshControl={useRefreshControl(onRefresh)}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={`${CONTENTS} gap-3`}
      >
        {children}
      </ScrollView>
    </Frame>
  );
}

type ListProps<Item> = PageProps & Omit<FlatListProps<Item>, 'onRefresh'>;

// Given a deadline, lists add rows on a timer. Without one they wait for the browser to be idle, which can take seconds.
if (Platform.OS === 'web') InteractionManager.setDeadline(8);

// Not a CSS gap: a FlatList whose window ends between two cells loses its place and renders every row.
const RowGap = (): ReactElement => <View className="h-3" />;

/** A page that is one long virtualised list. */
export function ListPage<Item>({ onRefresh, footer, ...list }: ListProps<Item>): ReactElement {
  const area = usePressArea();
  const ref = useCallback(
    (flatList: FlatList<Item> | null) => area.setContents(contentsOf(flatList?.getNativeScrollRef())),
    [area],
  );
  return (
    <Frame area={area} footer={footer}>
      <FlatList
        ref={ref}
        onScroll={area.onScroll}
        onContentSizeChange={area.onContentSizeChange}
        refreshControl={useRefreshControl(onRefresh)}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={CONTENTS}
        ItemSeparatorComponent={RowGap}
        ListHeaderComponentStyle={{ paddingBottom: 12 }}
        windowSize={5}
        {...list}
      />
    </Frame>
  );
}

/** A ScrollView has this method on every platform, though its types leave it out. */
const contentsOf = (scroller: unknown): View | null =>
  (scroller as { getInnerViewRef?: () => View | null } | null)?.getInnerViewRef?.() ?? null;

/** The page's guarded buttons wait again when it comes back into view, or when rendering it moves them. */
function usePressArea(): PressArea {
  const [area] = useState(() => new PressArea());
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('focus', area.restart), [navigation, area]);
  useEffect(() => area.checkPlaces());
  return area;
}

type FrameProps = PropsWithChildren<Pick<PageProps, 'footer'> & { area: PressArea }>;

function Frame({ area, footer, children }: FrameProps): ReactElement {
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      className="flex-1 bg-ground"
    >
      <View style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }} className="flex-1">
        <PressAreaContext value={area}>{children}</PressAreaContext>
        {footer && (
          <View className="border-t border-hairline">
            <View className={`${COLUMN} gap-2 px-5 py-3`}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

function useRefreshControl(onRefresh: PageProps['onRefresh']): FlatListProps<unknown>['refreshControl'] {
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh || Platform.OS === 'web') return undefined;
  const refresh = (): void => {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  };
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} />;
}
