import { CENTERED } from '../theme/layout';
import { AppIcon } from './AppIcon';
import { TapTarget } from './TapTarget';

export const IconButton = ({ icon, accessibilityLabel, color, onPress }) => (
  <TapTarget
    accessibilityLabel={accessibilityLabel}
    onPress={onPress}
    style={CENTERED}
  >
    <AppIcon name={icon} size={25} color={color} />
  </TapTarget>
);
