import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '../hooks/useTheme';
import { scaleSize } from '../utils/dimensions';

/** A decorative icon. `color` is a theme colour name. */
export const AppIcon = ({ name, size = 22, color = 'textMuted' }) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={scaleSize(size)}
    color={useTheme().colors[color]}
  />
);
