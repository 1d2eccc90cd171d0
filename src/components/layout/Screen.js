import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeContext';

/** The root of every screen: the surface colour, clear of the status bar. */
export function Screen({ children }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return <View style={{ flex: 1, paddingTop: top, backgroundColor: colors.surface }}>{children}</View>;
}
