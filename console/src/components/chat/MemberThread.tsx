import { useMemberQuery } from '../../queries/chat';
import { QueryView } from '../common/QueryView';
import { Conversation } from './Conversation';
import { MemberOrders } from './MemberOrders';

export function MemberThread({ userId, isUnanswered }: { userId: string; isUnanswered?: boolean }) {
  return (
    <QueryView query={useMemberQuery(userId)}>
      {member => (
        <>
          <Conversation member={member} isUnanswered={isUnanswered} />
          <MemberOrders userId={member.id} />
        </>
      )}
    </QueryView>
  );
}
