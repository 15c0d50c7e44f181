import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { Text, type ColorName } from '../../../components/Text';
import { spacing } from '../../../constants/theme';

const ICON_SIZE = 24;

const MARKS = {
  done: { name: 'checkmark-circle', color: 'success' },
  current: { name: 'radio-button-on', color: 'accent' },
  pending: { name: 'ellipse-outline', color: 'textMuted' },
  failed: { name: 'alert-circle', color: 'danger' },
} satisfies Record<string, { name: IconName; color: ColorName }>;

type StageState = keyof typeof MARKS;

const STAGES = ['download', 'validate', 'join', 'confirm', 'install', 'verify'] as const;

export type Stage = (typeof STAGES)[number];

function getStageState(stage: Stage, currentStage: Stage, hasFailed?: boolean): StageState {
  if (stage === currentStage) {
    return hasFailed ? 'failed' : 'current';
  }
  return STAGES.indexOf(stage) < STAGES.indexOf(currentStage) ? 'done' : 'pending';
}

interface StageRowProps {
  stage: Stage;
  currentStage: Stage;
  /** Whether `currentStage` has failed. */
  hasFailed?: boolean;
  detail?: string | false;
}

/** One of the six stages of a step. `children` is its progress bar. */
export const StageRow = ({
  stage,
  currentStage,
  hasFailed,
  detail,
  children,
}: PropsWithChildren<StageRowProps>) => {
  const { t } = useTranslation();
  const state = getStageState(stage, currentStage, hasFailed);
  const title = t(`firmware.stages.${stage}`);
  const label = [title, t(`firmware.stages.states.${state}`), detail].filter(Boolean).join(', ');

  return (
    <View role="listitem" style={styles.stage}>
      <View accessible role="group" aria-label={label} style={styles.row}>
        <Icon {...MARKS[state]} size={ICON_SIZE} />
        <View style={styles.text}>
          <Text
            variant={stage === currentStage ? 'rowTitle' : 'body'}
            color={state === 'pending' ? 'textMuted' : 'text'}
          >
            {title}
          </Text>
          {detail ? (
            <Text variant="caption" color="textMuted" isTabular>
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
      {children ? <View style={styles.progress}>{children}</View> : null}
    </View>
  );
};

export const StageCard = ({ children }: PropsWithChildren) => (
  <Card role="list" style={styles.card}>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  stage: { gap: spacing.sm, paddingVertical: 7 },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  text: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  progress: { marginLeft: ICON_SIZE + spacing.md },
});
