import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { colors, spacing } from '../../constants/theme';
import { useAppModules } from '../../contexts/AppModulesContext';
import { useSaveAsSession } from '../hooks/useSaveAsSession';
import type { RunRecord } from '../models/runRecord';

export function KeepActions({ run }: { run: RunRecord }): ReactElement {
  const { history } = useAppModules();
  const saveAsSession = useSaveAsSession(run);
  const [isStarred, setIsStarred] = useState(run.isStarred);

  function toggleStar(): void {
    setIsStarred(!isStarred);
    void history.saveRun({ ...run, isStarred: !isStarred });
  }

  return (
    <View style={styles.actions}>
      <Button
        icon={isStarred ? 'star' : 'star-outline'}
        isCompact
        label={isStarred ? 'Starred' : 'Star'}
        onPress={toggleStar}
        style={styles.star}
        tint={isStarred ? colors.elapsedTime : colors.text}
        variant="tinted"
      />
      <Button
        icon="playlist-plus"
        isCompact
        label="Save as session"
        onPress={saveAsSession}
        style={styles.save}
        tint={colors.text}
        variant="tinted"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.cardGap },
  star: { flex: 2 },
  save: { flex: 3 },
});
