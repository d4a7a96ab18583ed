import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface BackButtonProps {
  icon?: IconName;
  label?: string;
}

export function BackButton({
  icon = 'chevron-left',
  label = 'Back',
}: BackButtonProps): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={icon}
      iconSize={icon === 'close' ? 25 : 28}
      label={label}
      onPress={() => navigation.goBack()}
    />
  );
}
