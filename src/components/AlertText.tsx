import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';

import { colors } from '../constants/theme';
import { useAnnouncement } from './announceText';
import { AppText } from './AppText';

interface AlertTextProps extends Omit<TextProps, 'children'> {
  text: string;
  color?: string;
}

/** An error or a warning beside its control, which VoiceOver reads as it appears. */
export function AlertText({
  text,
  color = colors.destructive,
  ...textProps
}: AlertTextProps): ReactElement {
  useAnnouncement(text);
  return (
    <AppText role="alert" variant="secondary" color={color} {...textProps}>
      {text}
    </AppText>
  );
}
