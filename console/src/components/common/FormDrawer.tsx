import { Button } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { UseMutationResult } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { useToasts } from '../../hooks/useToasts';
import { ConfirmationDialog } from './ConfirmationDialog';
import { DrawerLayout } from './DrawerLayout';
import { SideDrawer } from './SideDrawer';

interface FormDrawerProps<Values, Result> {
  title: string;
  form: UseFormReturnType<Values>;
  mutation: UseMutationResult<Result, Error, Values>;
  widthPx?: number;
  submitLabel?: string;
  canSubmit?: boolean;
  /** Whether closing would lose anything besides the form's values. */
  hasUnsavedContent?: boolean;
  secondaryAction?: ReactNode;
  onClose(): void;
}

/** Saves a form and closes. A failed save keeps the values, and discarding changes needs confirmation. */
export function FormDrawer<Values, Result>(
  props: PropsWithChildren<FormDrawerProps<Values, Result>>,
) {
  const {
    title,
    form,
    mutation,
    widthPx = 560,
    submitLabel,
    canSubmit = true,
    hasUnsavedContent,
    secondaryAction,
    onClose,
    children,
  } = props;
  const { t } = useLocale();
  const { showToast } = useToasts();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = () =>
    form.isDirty() || hasUnsavedContent ? setIsConfirmingDiscard(true) : onClose();

  const handleSubmit = form.onSubmit(
    values =>
      mutation.mutate(values, {
        onSuccess() {
          showToast(t('common.saved'));
          onClose();
        },
      }),
    errors => form.getInputNode(Object.keys(errors)[0] ?? '')?.focus(),
  );

  return (
    <SideDrawer title={title} size={widthPx} onClose={requestClose}>
      <form noValidate style={{ display: 'contents' }} onSubmit={handleSubmit}>
        <DrawerLayout
          error={mutation.error}
          actions={
            <>
              {secondaryAction}
              <Button variant="default" onClick={requestClose}>
                {t('common.cancel')}
              </Button>
              <Button type="submit" loading={mutation.isPending} disabled={!canSubmit}>
                {submitLabel ?? t('common.save')}
              </Button>
            </>
          }
        >
          {children}
        </DrawerLayout>
      </form>
      {isConfirmingDiscard && (
        <ConfirmationDialog
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          confirmLabel={t('common.discard.confirm')}
          isDestructive
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </SideDrawer>
  );
}
