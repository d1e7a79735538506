import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Notice } from './Notice';

export function ErrorNotice({ error }: { error: unknown }) {
  const getErrorMessage = useErrorMessage();
  return error ? <Notice tone="danger">{getErrorMessage(error)}</Notice> : null;
}
