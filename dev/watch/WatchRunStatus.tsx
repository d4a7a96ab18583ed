import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { efforts } from '../../src/constants/efforts';
import { colors } from '../../src/constants/theme';
import { formatClock } from '../../src/formatting/formatClock';
import type { Notice, WatchRun } from '../../src/watch/models/watchProtocol';
import type { RemoteDisplay, RemotePosition } from './core/remoteDisplay';
import { WatchProfile } from './WatchProfile';

/** By the length of the number. SwiftUI scales it to fit instead. */
const NUMBER_FONT_SIZES = [52, 52, 52, 52, 50, 41, 34, 32];

function renderNotice({ title, detail }: Notice): ReactElement {
  return (
    <View role="alert">
      <AppText
        variant="label"
        color={colors.warning}
        numberOfLines={1}
        style={styles.noticeTitle}
      >
        {title}
      </AppText>
      <AppText color={colors.text} numberOfLines={2} style={styles.detail}>
        {detail}
      </AppText>
    </View>
  );
}

function renderPosition(
  { numberText, phase, trackTitle }: RemotePosition,
  isPaused: boolean,
): ReactElement {
  const { effort, intervalText, unitText } = phase;
  const color = isPaused ? colors.secondaryText : efforts[effort].color;
  const fontSize = NUMBER_FONT_SIZES[numberText.length];
  return (
    <>
      <View
        accessible
        role="timer"
        aria-label={[intervalText, numberText, unitText].join(' ').trim()}
        style={styles.numberRow}
      >
        <AppText
          variant="display"
          color={color}
          isTabular
          style={[styles.number, { fontSize }]}
        >
          {numberText}
        </AppText>
        <View style={styles.unit}>
          {intervalText !== null && (
            <AppText color={color} style={styles.interval}>
              {intervalText}
            </AppText>
          )}
          <AppText variant="caption">{isPaused ? 'paused' : unitText}</AppText>
        </View>
      </View>
      <AppText variant="secondary" color={colors.text} numberOfLines={1}>
        {trackTitle ?? ' '}
      </AppText>
    </>
  );
}

export function WatchRunStatus({
  run,
  display: { notice, position },
}: {
  run: WatchRun;
  display: RemoteDisplay;
}): ReactElement {
  const phase = position?.phase;
  const color = phase ? efforts[phase.effort].color : colors.secondaryText;
  const elapsedText = position && formatClock(position.elapsedMs / 1000);
  return (
    <View style={styles.status}>
      <View style={styles.header}>
        <AppText
          role="heading"
          color={color}
          numberOfLines={1}
          style={[styles.title, styles.shrinking]}
        >
          {phase?.blockName ?? run.sessionName}
        </AppText>
        {phase?.roundText && (
          <AppText color={color} style={styles.title}>
            {phase.roundText}
          </AppText>
        )}
        {elapsedText !== null && (
          <AppText
            aria-label={`Elapsed time ${elapsedText}`}
            variant="caption"
            isTabular
            style={styles.elapsedTime}
          >
            {elapsedText}
          </AppText>
        )}
      </View>
      <View style={styles.center}>
        {notice
          ? renderNotice(notice)
          : position && renderPosition(position, run.status === 'paused')}
      </View>
      <WatchProfile
        profile={run.profile}
        height={12}
        progress={position?.profileFraction ?? 0}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingBottom: 3, paddingHorizontal: 5 },
  header: { alignItems: 'center', flexDirection: 'row', gap: 4 },
  title: { fontSize: 15, fontWeight: '700' },
  shrinking: { flexShrink: 1 },
  elapsedTime: { fontSize: 13, marginLeft: 'auto' },
  center: { height: 74, justifyContent: 'center', marginBottom: 3 },
  numberRow: { alignItems: 'flex-end', flexDirection: 'row', gap: 6 },
  number: { flexShrink: 0, lineHeight: 52 },
  unit: { flex: 1, paddingBottom: 6 },
  interval: { fontSize: 13, fontWeight: '700' },
  noticeTitle: { fontSize: 15, fontWeight: '700' },
  detail: { fontSize: 13, marginTop: 2 },
});
