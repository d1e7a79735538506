import type { CardFormMessage } from '@surimono/contracts/payments';
import type {
  TokenizationRequest,
  TokenizationResponse,
} from '../../src/adapters/paymentGateway/tokenization';
import { runChallenge } from './challenge';
import { getElement } from './elements';
import { getCardBrand, readCard, showRefusal } from './fields';

/** Defined by `buildCardFormPage`. */
declare const TOKENIZATION_URL: string;

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

const TOKENIZATION_TIMEOUT_MS = 20_000;

const form = getElement('cardForm', HTMLFormElement);
const submitButton = getElement('submitButton', HTMLButtonElement);
const connectionError = getElement('connectionError', HTMLElement);
const challengeError = getElement('challengeError', HTMLElement);

function postToHost(message: CardFormMessage) {
  if (window.ReactNativeWebView) {
    window.ReactNativeWebView.postMessage(JSON.stringify(message));
  } else {
    // The page's frame-ancestors directive already restricts the parent to the allowed origins.
    window.parent.postMessage(JSON.stringify(message), '*');
  }
}

async function tokenizeCard(card: TokenizationRequest) {
  const cardSummary = { brand: getCardBrand(), last4: card.cardNumber.slice(-4) };
  // AbortSignal.timeout is missing before iOS 16.
  const controller = new AbortController();
  setTimeout(() => controller.abort(), TOKENIZATION_TIMEOUT_MS);
  const response = await fetch(TOKENIZATION_URL, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(card),
    signal: controller.signal,
  });
  if (response.status === 422) {
    showRefusal(await response.json());
    return;
  }
  if (!response.ok) {
    throw new Error(`Tokenization returned HTTP ${response.status}`);
  }
  const { token, challengeUrl }: TokenizationResponse = await response.json();
  const outcome = challengeUrl ? await runChallenge(challengeUrl) : 'authenticated';
  challengeError.hidden = outcome !== 'failed';
  if (outcome === 'authenticated') {
    postToHost({ type: 'tokenized', token, card: cardSummary });
  }
}

form.addEventListener('input', () => {
  getElement('brand', HTMLOutputElement).value = getCardBrand();
});

form.addEventListener('submit', async event => {
  event.preventDefault();
  connectionError.hidden = true;
  challengeError.hidden = true;
  const card = readCard();
  if (!card) {
    return;
  }
  submitButton.disabled = true;
  try {
    await tokenizeCard(card);
  } catch {
    connectionError.hidden = false;
  } finally {
    submitButton.disabled = false;
  }
});

// The host posts its theme. Capturing also receives the event that Android dispatches on `document`.
window.addEventListener(
  'message',
  ({ data }) => {
    if (data === 'light' || data === 'dark') {
      document.documentElement.dataset.theme = data;
    }
  },
  { capture: true },
);

new ResizeObserver(() =>
  postToHost({
    type: 'resized',
    heightPx: Math.ceil(document.body.getBoundingClientRect().height),
  }),
).observe(document.body);
