import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  Component,
  createContext,
  type ReactNode,
  type Ref,
  type RefObject,
  useContext,
  useLayoutEffect,
  useRef,
} from 'react';
import {View, type ViewProps} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';

// After `data` shrinks, FlashList 2.3 can read the layout of a removed index and
// throw: from a late layout event (Shopify/flash-list#2291), which `Cell` drops,
// and while rendering (#2440), which `StaleLayoutBoundary` recovers from.
const STALE_LAYOUT_MESSAGE = 'not enough layouts';

const ItemCountContext = createContext<RefObject<number>>({current: 0});

type CellProps = ViewProps & {index: number; ref?: Ref<View>};

function Cell({index, onLayout, ...viewProps}: CellProps) {
  const itemCountRef = useContext(ItemCountContext);

  return (
    <View
      {...viewProps}
      onLayout={event => {
        if (index < itemCountRef.current) {
          onLayout?.(event);
        }
      }}
    />
  );
}

type BoundaryState = {error: Error | null};

class StaleLayoutBoundary extends Component<
  {children: ReactNode},
  BoundaryState
> {
  override state: BoundaryState = {error: null};

  static getDerivedStateFromError(error: Error): BoundaryState {
    return {error};
  }

  override componentDidCatch(): void {
    // Mounts the list again, with a new layout table.
    this.setState({error: null});
  }

  override render(): ReactNode {
    const {error} = this.state;
    if (error === null) {
      return this.props.children;
    }
    if (!error.message.includes(STALE_LAYOUT_MESSAGE)) {
      throw error;
    }
    return null;
  }
}

export type ListRef<Item> = FlashListRef<Item>;

type Props<Item> = Omit<FlashListProps<Item>, 'CellRendererComponent'> & {
  ref?: Ref<ListRef<Item>>;
};

/** The app's virtualized list. Use it in place of FlashList. */
export function List<Item>(props: Props<Item>) {
  const itemCount = props.data?.length ?? 0;
  const itemCountRef = useRef(itemCount);

  useLayoutEffect(() => {
    itemCountRef.current = itemCount;
  }, [itemCount]);

  return (
    <ItemCountContext value={itemCountRef}>
      <StaleLayoutBoundary>
        <FlashList
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          // The default scrolls to follow a row when the rows are reordered.
          maintainVisibleContentPosition={{disabled: true}}
          renderScrollComponent={ScrollView}
          {...props}
          CellRendererComponent={Cell}
        />
      </StaleLayoutBoundary>
    </ItemCountContext>
  );
}
