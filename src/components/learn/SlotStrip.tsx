import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_SLOTS, MIN_LOOP_MS } from '../../constants/limits';
import { colors, radii, spacing, tints, TOUCH } from '../../constants/theme';
import type { TimeRange } from '../../playback/types';
import type { PracticeSlot } from '../../services/database/slots';
import { hapticTick, notify, reportSaveFailure } from '../../services/notify';
import { addSlot, loadSlots, rangeProblem, useSlots, type SlotProblem } from '../../stores/slots';
import { layout } from '../../styles/layout.styles';
import type { Session } from '../../types/session';
import { AppText } from '../AppText';
import { Touch } from '../Touch';
import { SlotChip } from './SlotChip';

interface Props {
  session: Session;
  onLoop(range: TimeRange): void;
  onEdit(slot: PracticeSlot): void;
}

/** "+ Slot", and the saved loops in a row that scrolls. */
export function SlotStrip({ session, onLoop, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const slots = useSlots(all => all[session.id]);
  const strip = useRef<ComponentRef<typeof ScrollView>>(null);
  const shownCount = useRef(slots?.length ?? Infinity);
  useEffect(() => {
    loadSlots(session.id).catch(() => notify('error', t('learn.slots.unreadable')));
  }, [session.id, t]);

  const explain = (problem: SlotProblem) => {
    const limits = { seconds: MIN_LOOP_MS / 1000, max: MAX_SLOTS };
    notify('info', t(`learn.slots.problems.${problem}`, limits));
  };
  const add = () => {
    addSlot(session).then(
      problem => (problem ? explain(problem) : hapticTick()),
      reportSaveFailure,
    );
  };
  const choose = (slot: PracticeSlot) => {
    // A shorter video may have replaced a missing one since the slot was saved.
    const problem = rangeProblem(slot, session.videoA.durationMs);
    if (problem) explain(problem);
    else onLoop(slot);
  };
  const showNewSlot = () => {
    if (!slots) return;
    if (slots.length > shownCount.current) strip.current?.scrollToEnd();
    shownCount.current = slots.length;
  };

  return (
    <View style={[layout.spacedRow, styles.strip]}>
      <Touch label={t('learn.slots.add')} style={[layout.centre, styles.add]} onPress={add}>
        <AppText variant="control" color={tints.learn.text}>
          {t('learn.slots.add')}
        </AppText>
      </Touch>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={layout.spacedRow}
        onContentSizeChange={showNewSlot}
      >
        {slots?.map(slot => (
          <SlotChip
            key={slot.id}
            slot={slot}
            looping={
              session.looping && session.loopInMs === slot.inMs && session.loopOutMs === slot.outMs
            }
            onPress={() => choose(slot)}
            onEdit={() => onEdit(slot)}
          />
        ))}
        {slots?.length === 0 && (
          <AppText variant="note" color={colors.muted} style={styles.empty}>
            {t('learn.slots.empty')}
          </AppText>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, flexShrink: 1 },
  add: {
    height: TOUCH,
    paddingHorizontal: 16,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: `${tints.learn.bright}66`,
    backgroundColor: tints.learn.card,
  },
  scroller: { flex: 1, borderRadius: TOUCH / 2 },
  empty: { paddingLeft: spacing.gap },
});
