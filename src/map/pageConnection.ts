import type { AppMessage, PageMessage, PageRequestMessage, PageRequests } from './messages';

const REPLY_TIMEOUT_MS = 20_000;
const UNAVAILABLE_MESSAGE = 'the page is unavailable';

type Reply = Extract<PageMessage, { type: 'reply' | 'replyError' }>;

let postToPage: ((text: string) => void) | null = null;
let isPageUnavailable = false;
let queuedMessages: AppMessage[] = [];
let lastRequestId = 0;
const replyListeners = new Map<number, (reply: Reply) => void>();

/** Starts delivering messages to a page that is ready, beginning with `firstMessage`. */
export function connectPage(post: (text: string) => void, firstMessage: AppMessage): void {
  postToPage = post;
  isPageUnavailable = false;
  [firstMessage, ...queuedMessages].forEach(sendToPage);
  queuedMessages = [];
}

/** Rejects pending requests, since the next page does not know them. */
export function disconnectPage(): void {
  postToPage = null;
  rejectPendingRequests('the page was closed');
}

/** Rejects pending requests, and every new request until a page connects. */
export function markPageUnavailable(): void {
  isPageUnavailable = true;
  rejectPendingRequests(UNAVAILABLE_MESSAGE);
}

/** Sends the message now, or when the page is ready. */
export function sendToPage(message: AppMessage): void {
  if (postToPage) postToPage(JSON.stringify(message));
  else queuedMessages.push(message);
}

export function requestFromPage<Name extends keyof PageRequests>(
  name: Name,
  input: PageRequests[Name]['input'],
): Promise<PageRequests[Name]['output']> {
  const requestId = ++lastRequestId;
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => rejectRequest(requestId, `no reply in ${REPLY_TIMEOUT_MS} ms`),
      REPLY_TIMEOUT_MS,
    );

    replyListeners.set(requestId, (reply) => {
      clearTimeout(timer);
      if (reply.type === 'reply') resolve(reply.output as PageRequests[Name]['output']);
      else reject(new Error(`Map page request ${name} failed: ${reply.message}`));
    });
    if (isPageUnavailable) rejectRequest(requestId, UNAVAILABLE_MESSAGE);
    else sendToPage({ type: 'request', requestId, name, input } as PageRequestMessage);
  });
}

export function receiveReply(reply: Reply): void {
  replyListeners.get(reply.requestId)?.(reply);
  replyListeners.delete(reply.requestId);
}

function rejectRequest(requestId: number, message: string): void {
  receiveReply({ type: 'replyError', requestId, message });
}

function rejectPendingRequests(message: string): void {
  replyListeners.forEach((_, requestId) => rejectRequest(requestId, message));
}
