import Ionicons from '@react-native-vector-icons/ionicons/static';
import { colors } from '../stylesheets/theme';

/** A decorative Ionicons glyph in a `colors` token. The enclosing control carries the label. */
const Icon = ({ name, size = 22, color = 'text', style }) => (
  <Ionicons
    aria-hidden
    name={name}
    size={size}
    color={colors[color]}
    style={style}
  />
);

export default Icon;
