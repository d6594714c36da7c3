import type { ReactElement } from 'react';
import { Sheet } from '../sheets/Sheet';
import { TimeWindowForm, type TimeWindowFormProps } from './TimeWindowForm';

interface TimeWindowSheetProps extends TimeWindowFormProps {
  isOpen: boolean;
  title: string;
  subtitle: string;
  onClose(): void;
}

/** Picks a start and an end within `limits`. The parent closes it after `onSubmit`. */
export function TimeWindowSheet({
  isOpen,
  title,
  subtitle,
  onClose,
  ...formProps
}: TimeWindowSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={title} subtitle={subtitle} isScrollable={false} onClose={onClose}>
      <TimeWindowForm {...formProps} />
    </Sheet>
  );
}
