import { ActionIcon, Button, CloseButton, FileButton, Group, Stack, Textarea } from '@mantine/core';
import { getHotkeyHandler, useSessionStorage } from '@mantine/hooks';
import { MAX_MESSAGE_LENGTH, sendChatMessageRequestSchema } from '@surimono/contracts/chat';
import { ImagePlus } from 'lucide-react';
import { useMemo, useRef } from 'react';
import { v4 as createUuid } from 'uuid';
import { useLocale } from '../../hooks/useLocale';
import { useSendReply, useUploadAttachment } from '../../queries/chat';
import { ErrorNotice } from '../common/ErrorNotice';
import { MediaImage } from '../common/MediaImage';

export function ReplyForm({ userId }: { userId: string }) {
  const { t } = useLocale();
  const [text, setText] = useSessionStorage({
    key: `surimono-console/reply/${userId}`,
    defaultValue: '',
    getInitialValueInEffect: false,
  });
  const attachment = useUploadAttachment();
  const sendReply = useSendReply(userId);
  const resetFileInput = useRef<() => void>(null);
  const attachmentPath = attachment.data?.storagePath;
  // The key lasts as long as the content, so that retrying after a lost response sends no second copy.
  const request = useMemo(
    () => ({ body: { body: text, attachmentPath }, idempotencyKey: createUuid() }),
    [text, attachmentPath],
  );
  const isValid = sendChatMessageRequestSchema.safeParse(request.body).success;
  const canSend = isValid && !attachment.isPending;

  function attachFile(file: File | null | undefined) {
    if (file) {
      attachment.mutate(file);
      resetFileInput.current?.();
    }
  }

  function submitReply(event: { preventDefault(): void }) {
    event.preventDefault();
    if (canSend && !sendReply.isPending) {
      sendReply.mutate(request, {
        onSuccess() {
          setText('');
          attachment.reset();
        },
      });
    }
  }

  return (
    <form onSubmit={submitReply}>
      <Stack p="md" gap="xs">
        <ErrorNotice error={attachment.error ?? sendReply.error} />
        {attachmentPath && (
          <Group gap={4} align="start">
            <MediaImage
              storagePath={attachmentPath}
              label={t('chat.image')}
              style={{ width: 72 }}
            />
            <CloseButton aria-label={t('chat.removeImage')} onClick={attachment.reset} />
          </Group>
        )}
        <Group gap="xs" align="end" wrap="nowrap">
          <FileButton
            accept="image/jpeg,image/png,image/heic"
            resetRef={resetFileInput}
            onChange={attachFile}
          >
            {buttonProps => (
              <ActionIcon
                aria-label={t('chat.attachImage')}
                loading={attachment.isPending}
                {...buttonProps}
              >
                <ImagePlus size={18} />
              </ActionIcon>
            )}
          </FileButton>
          <Textarea
            flex={1}
            autosize
            maxRows={8}
            aria-label={t('chat.reply')}
            placeholder={t('chat.replyPlaceholder')}
            readOnly={sendReply.isPending}
            error={
              !isValid &&
              text.trim() &&
              t('common.validation.tooLong', { maximum: MAX_MESSAGE_LENGTH })
            }
            value={text}
            onChange={event => setText(event.currentTarget.value)}
            onKeyDown={getHotkeyHandler([['mod+Enter', submitReply]])}
            // Text copied from a spreadsheet also carries a picture of its cells.
            onPaste={({ clipboardData }) =>
              !clipboardData.getData('text') && attachFile(clipboardData.files[0])
            }
          />
          <Button type="submit" disabled={!canSend} loading={sendReply.isPending}>
            {t('chat.send')}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
