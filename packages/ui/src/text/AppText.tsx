import { Children, createContext, type ReactElement, type ReactNode, use } from 'react';
import { Text, type TextProps } from 'react-native';
import { useColors } from '../theme/useColors';
import type { ColorRole } from '../tokens/colors';
import {
  type FontWeight,
  MAX_FONT_SCALE_BY_VARIANT,
  type TextVariant,
  TYPOGRAPHY,
} from '../tokens/typography';
import { getFontFamily, splitFontRuns, type TextFont } from './font-runs.rules';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** `japanese` for a Japanese label without furigana; `latin` for romaji. */
  font?: TextFont;
}

interface InheritedStyle {
  variant: TextVariant;
  color: ColorRole;
  weight: FontWeight;
}

const DEFAULT_STYLE: InheritedStyle = { variant: 'body', color: 'textPrimary', weight: 'regular' };

const InheritedStyleContext = createContext<InheritedStyle | null>(null);

/** Chinese text. A nested AppText inherits the variant, colour and weight that it does not set. */
export function AppText({
  variant,
  color,
  weight,
  align,
  font = 'chinese',
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const parentStyle = use(InheritedStyleContext);
  const inherited = parentStyle ?? DEFAULT_STYLE;
  const resolved: InheritedStyle = {
    variant: variant ?? inherited.variant,
    color: color ?? inherited.color,
    weight: weight ?? (variant ? TYPOGRAPHY[variant].weight : inherited.weight),
  };
  const { fontSize, lineHeight } = TYPOGRAPHY[resolved.variant];

  return (
    <InheritedStyleContext value={resolved}>
      <Text
        accessibilityLanguage={font === 'japanese' ? 'ja-JP' : 'zh-CN'}
        lineBreakStrategyIOS="standard"
        maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[resolved.variant]}
        {...textProps}
        style={[
          {
            color: colors[resolved.color],
            fontFamily: getFontFamily(font, resolved.weight),
            fontSize,
            // On a phone, the line height of a nested run would override that of the whole line.
            ...(parentStyle === null && { lineHeight }),
            includeFontPadding: false,
            textAlign: align,
          },
          style,
        ]}
      >
        {font === 'chinese' ? renderFontRuns(children, resolved.weight) : children}
      </Text>
    </InheritedStyleContext>
  );
}

function renderFontRuns(children: ReactNode, weight: FontWeight): ReactNode {
  return Children.map(joinAdjacentText(children), (child) =>
    typeof child === 'string'
      ? splitFontRuns(child).map(({ text, font }, index) =>
          font === 'chinese' ? (
            text
          ) : (
            <Text key={index} style={{ fontFamily: getFontFamily(font, weight) }}>
              {text}
            </Text>
          ),
        )
      : child,
  );
}

/** JSX passes `「{word}」` as three children, which must be split into runs as one string. */
function joinAdjacentText(children: ReactNode): ReactNode[] {
  const nodes: ReactNode[] = [];
  for (const child of Children.toArray(children)) {
    const previous = nodes.at(-1);
    if (typeof child !== 'string' && typeof child !== 'number') nodes.push(child);
    else if (typeof previous === 'string') nodes[nodes.length - 1] = previous + child;
    else nodes.push(String(child));
  }
  return nodes;
}
