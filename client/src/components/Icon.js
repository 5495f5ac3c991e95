import Ionicons from '@expo/vector-icons/Ionicons';

import { colors, sizes } from '../theme/tokens';

/** A decorative Ionicons glyph. `color` is a key of `colors`. */
export function Icon({ name, size = sizes.icon, color = 'primary' }) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
