import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { View } from 'react-native';

// FlashList does not take class names. The padding equals the gutter of the other screens.
const CONTENT_STYLE = { padding: 20 };

function CardSeparator() {
  return <View className="h-3" />;
}

export function CardList<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      tabIndex={0}
      contentContainerStyle={CONTENT_STYLE}
      ItemSeparatorComponent={CardSeparator}
      // By default an item that is inserted at the top, such as an emergency, stays out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
