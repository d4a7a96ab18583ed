import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { RecyclingList } from '../../../components/RecyclingList';
import { Sheet } from '../../../components/Sheet';
import { colors } from '../../../constants/theme';
import type { TrackSelection } from '../../hooks/useTrackSelection';
import { getTrackTitle } from '../../models/track';
import { TrackRow } from '../TrackRow';
import { getTrackDetail } from './TrackOption';

interface SelectionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  selection: TrackSelection;
  summary: string;
}

/** Lists the selected tracks in order, and removes them. */
export function SelectionSheet({
  isOpen,
  onClose,
  selection: { tracks, clearSelection, deselectTracks },
  summary,
}: SelectionSheetProps): ReactElement {
  const positionWidth = 10 * String(tracks.length).length + 10;
  return (
    <Sheet
      footer={
        <View style={styles.buttons}>
          <Button
            label="Remove all"
            onPress={clearSelection}
            style={styles.fill}
            variant="destructive"
          />
          <Button
            label="Keep picking"
            onPress={onClose}
            style={styles.fill}
            variant="secondary"
          />
        </View>
      }
      hasList
      isOpen={isOpen}
      message={summary}
      onClose={onClose}
      title="Your selection"
    >
      <RecyclingList
        data={tracks}
        keyExtractor={track => track.id}
        renderItem={({ item, index }) => (
          <View style={styles.row}>
            <AppText
              variant="secondary"
              isTabular
              maxFontSizeMultiplier={1.2}
              style={{ minWidth: positionWidth }}
            >
              {index + 1}
            </AppText>
            <View accessible style={styles.fill}>
              <TrackRow
                detail={getTrackDetail(item)}
                isDimmed={!item.playable}
                track={item}
              />
            </View>
            <IconButton
              icon="minus-circle-outline"
              label={`Remove ${getTrackTitle(item)}`}
              onPress={() => deselectTracks([item])}
              tint={colors.destructive}
              variant="plain"
            />
          </View>
        )}
        style={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  fill: { flex: 1 },
  list: { marginTop: 10 },
  row: { alignItems: 'center', flexDirection: 'row', paddingLeft: 6 },
});
