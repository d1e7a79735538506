import type { ChallengeResult } from '../../src/adapters/paymentGateway/tokenization';
import { getElement } from './elements';

type ChallengeOutcome = 'authenticated' | 'failed' | 'cancelled';

/** Shows the 3-D Secure page in place of the form until it reports a result or is canceled. */
export function runChallenge(challengeUrl: string): Promise<ChallengeOutcome> {
  const form = getElement('cardForm', HTMLFormElement);
  const section = getElement('challenge', HTMLElement);
  const title = getElement('challengeTitle', HTMLElement);
  const frame = document.createElement('iframe');
  frame.title = title.textContent;
  frame.src = challengeUrl;
  title.after(frame);
  form.hidden = true;
  section.hidden = false;

  return new Promise(resolve => {
    function finishChallenge(outcome: ChallengeOutcome) {
      window.removeEventListener('message', handleMessage);
      frame.remove();
      section.hidden = true;
      form.hidden = false;
      resolve(outcome);
    }

    function handleMessage({ source, origin, data }: MessageEvent<ChallengeResult | null>) {
      const isFromGateway =
        source === frame.contentWindow && origin === new URL(challengeUrl).origin;
      if (isFromGateway && data?.type === 'challenge_completed') {
        finishChallenge(data.authenticated ? 'authenticated' : 'failed');
      }
    }

    window.addEventListener('message', handleMessage);
    getElement('challengeCancelButton', HTMLButtonElement).onclick = () =>
      finishChallenge('cancelled');
  });
}
