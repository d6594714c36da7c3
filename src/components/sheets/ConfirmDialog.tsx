import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { StatusMessage } from '../feedback/StatusMessage';
import { Sheet } from './Sheet';

interface ConfirmDialogProps {
  isOpen: boolean;
  icon: LucideIcon;
  title: string;
  description: string;
  confirmLabel: string;
  dismissLabel?: string;
  tone?: 'danger' | 'warning' | 'success';
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Rendered below the description, such as an input. */
  children?: ReactNode;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmDialog({
  isOpen,
  icon,
  title,
  description,
  confirmLabel,
  dismissLabel,
  tone = 'danger',
  isLoading,
  isDisabled,
  children,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <>
          <Button
            variant={tone === 'danger' ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            isDisabled={isDisabled}
            onPress={onConfirm}
          />
          <Button
            variant="secondary"
            label={dismissLabel ?? t('common.notNow')}
            onPress={onClose}
          />
        </>
      }
    >
      <StatusMessage icon={icon} tone={tone} title={title} description={description} />
      {children}
    </Sheet>
  );
}
