import { useEffect, useState, type ReactElement } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { DiscardDialog } from './DiscardDialog';
import { Sheet } from './Sheet';
import type { SheetContentProps } from './SheetContent';

interface FormSheetProps<Values extends FieldValues> extends SheetContentProps {
  isOpen: boolean;
  form: UseFormReturn<Values>;
  onClose(): void;
}

/** A sheet that resets `form` when it opens, and asks before a dismissal discards changes. */
export function FormSheet<Values extends FieldValues>({
  isOpen,
  form: { control, reset },
  onClose,
  ...contentProps
}: FormSheetProps<Values>): ReactElement {
  const { isDirty } = useFormState({ control });
  const [isConfirming, setIsConfirming] = useState(false);

  if (isConfirming && !isOpen) {
    setIsConfirming(false);
  }

  useEffect(() => {
    if (isOpen) {
      reset();
    }
  }, [isOpen, reset]);

  return (
    <>
      <Sheet
        {...contentProps}
        isOpen={isOpen && !isConfirming}
        onClose={isDirty ? () => setIsConfirming(true) : onClose}
      />
      <DiscardDialog
        isOpen={isConfirming}
        onConfirm={onClose}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
