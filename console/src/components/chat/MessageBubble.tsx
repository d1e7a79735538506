import { Button, Text } from '@mantine/core';
import type { ChatMessage } from '@surimono/contracts/chat';
import { Package } from 'lucide-react';
import { useLocale } from '../../hooks/useLocale';
import { useOpenOrder } from '../../hooks/useOpenOrder';
import { ZoomableImage } from '../common/ZoomableImage';
import classes from './chat.module.css';

export function MessageBubble({ message }: { message: ChatMessage }) {
  const { t, formatDateTime } = useLocale();
  const { openOrder } = useOpenOrder();
  const { body, attachmentPath, attachmentWidthPx, attachmentHeightPx, orderId } = message;
  return (
    <div className={classes.message} data-sender={message.senderRole}>
      {orderId && (
        <Button
          variant="default"
          size="xs"
          leftSection={<Package size={14} />}
          onClick={() => openOrder(orderId)}
        >
          {message.orderNumber}
        </Button>
      )}
      {attachmentPath && (
        <ZoomableImage
          storagePath={attachmentPath}
          label={t('chat.image')}
          style={{
            width: 220,
            maxHeight: 280,
            aspectRatio: `${attachmentWidthPx} / ${attachmentHeightPx}`,
          }}
        />
      )}
      {body && <p>{body}</p>}
      <Text component="time" dateTime={message.sentAt} fz={11} c="dimmed">
        {formatDateTime(message.sentAt)}
      </Text>
    </div>
  );
}
