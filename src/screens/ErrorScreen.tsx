import type { ButtonProps } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen, ScrollContent } from '../components/Screen';

interface ErrorScreenProps {
  title: string;
  message: string;
  action?: Pick<ButtonProps, 'icon' | 'label' | 'onPress'>;
}

/** Stands in for the whole app. It needs no navigator and no store. */
export const ErrorScreen = (props: ErrorScreenProps) => (
  <Screen>
    <ScrollContent>
      <EmptyState icon="alert-circle-outline" tone="danger" {...props} />
    </ScrollContent>
  </Screen>
);
