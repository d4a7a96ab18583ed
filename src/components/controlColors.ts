import { colors } from '../constants/theme';

export type ControlVariant =
  'primary' | 'secondary' | 'tinted' | 'destructive' | 'glass' | 'plain';

interface ControlColors {
  fill: string;
  content: string;
}

/** `tint` fills a `primary` control, and colors the content of `tinted` and `plain`. */
export function getControlColors(
  variant: ControlVariant,
  isDisabled: boolean,
  tint: string = colors.accent,
): ControlColors {
  if (isDisabled) {
    return {
      fill: variant === 'plain' ? 'transparent' : colors.separator,
      content: colors.disabledText,
    };
  }
  switch (variant) {
    case 'primary':
      return { fill: tint, content: colors.textOnAccent };
    case 'secondary':
      return { fill: colors.control, content: colors.text };
    case 'tinted':
      return { fill: colors.card, content: tint };
    case 'destructive':
      return { fill: colors.destructiveCard, content: colors.destructive };
    case 'glass':
      return { fill: colors.glass, content: colors.text };
    case 'plain':
      return { fill: 'transparent', content: tint };
  }
}
