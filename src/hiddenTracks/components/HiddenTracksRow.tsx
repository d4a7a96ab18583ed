import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListRow } from '../../components/ListRow';
import { colors } from '../../constants/theme';
import { useAppModules } from '../../contexts/AppModulesContext';
import { formatInteger } from '../../formatting/formatCount';

export function HiddenTracksRow({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const { hiddenTracks } = useAppModules();
  const count = useStore(hiddenTracks.store, state => state.records.length);
  return (
    <ListRow
      icon="eye-off-outline"
      iconColor={colors.warning}
      label="Hidden songs"
      onPress={onPress}
      value={count === 0 ? 'None' : formatInteger(count)}
    />
  );
}
