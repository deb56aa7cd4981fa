import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MASCOT_POSES } from '../theme/mascot';
import { scaleSize } from '../utils/dimensions';

/** `pose` is 'idle', 'thinking' or 'celebrating'. */
export const AcornMascot = memo(({ pose = 'idle', size }) => (
  <View aria-hidden>
    <Svg width={scaleSize(size)} height={scaleSize(size)} viewBox="0 0 200 200">
      {MASCOT_POSES[pose].map(pathProps => (
        <Path key={pathProps.d} {...pathProps} />
      ))}
    </Svg>
  </View>
));
