import { StyleSheet } from 'react-native';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from '../tokens/colors';
import { useColors } from './useColors';

/** Builds one style sheet for each colour scheme and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(defineStyles(DARK_COLORS));
  return function useStyles() {
    return useColors() === DARK_COLORS ? darkStyles : lightStyles;
  };
}
