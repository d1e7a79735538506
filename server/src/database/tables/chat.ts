import type { Role } from '@surimono/contracts/users';
import type { Generated } from 'kysely';

export interface ChatTables {
  chatThreads: { userId: string; lastMessageAt: Date; isUnanswered: boolean };
  chatMessages: {
    id: Generated<string>;
    userId: string;
    senderRole: Role;
    body: string;
    attachmentPath: string | null;
    attachmentWidthPx: number | null;
    attachmentHeightPx: number | null;
    orderId: string | null;
    orderNumber: string | null;
    clientKey: string | null;
    /** Whether the other side of the thread has seen it. */
    isRead: Generated<boolean>;
    sentAt: Date;
  };
}
