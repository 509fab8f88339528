import { View, type ViewProps } from 'react-native';
import { IsCompactContext } from './Text';

/** Limits the font scale of its text, for a view that must leave room for the content around it. */
export function CompactView(props: ViewProps) {
  return (
    <IsCompactContext value>
      <View testID="compact-view" {...props} />
    </IsCompactContext>
  );
}
