import { Notice } from './Notice';

/** Shows the submission error that belongs to no field, if there is one. */
export function FormError({ message }: { message: string | undefined }) {
  return message === undefined ? null : <Notice tone="danger" message={message} />;
}
