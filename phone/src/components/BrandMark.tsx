import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette } from '../theme/palette';

/** The window of assets/mark.svg, for a chrome background. */
export function BrandMark() {
  return (
    <View aria-hidden>
      <Svg width={36} height={40} viewBox="14 12 36 40">
        <Path
          fill={palette.accent}
          d="M30.5 12.06V30.5H14V30a18 18 0 0 1 16.5-17.94ZM14 33.5h16.5V52H16a2 2 0 0 1-2-2ZM33.5 33.5H50V50a2 2 0 0 1-2 2H33.5Z"
        />
        <Path fill={palette['time-bright']} d="M33.5 12.06V30.5H50V30a18 18 0 0 0-16.5-17.94Z" />
      </Svg>
    </View>
  );
}
