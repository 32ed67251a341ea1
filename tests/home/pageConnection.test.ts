import {
  connectPage,
  disconnectPage,
  markPageUnavailable,
  receiveReply,
  requestFromPage,
} from '@/map/pageConnection';

const POINT = { lat: 36.93, lon: -122.03 };
const UNAVAILABLE_ERROR = 'Map page request sampleTextures failed: the page is unavailable';

function connectSilentPage() {
  connectPage(() => {}, { type: 'updateScene', changes: {} });
}

function connectReplyingPage() {
  connectPage(
    (text) => receiveReply({ type: 'reply', requestId: JSON.parse(text).requestId, output: null }),
    { type: 'updateScene', changes: {} },
  );
}

test('a pending request is rejected when the page becomes unavailable', async () => {
  connectSilentPage();
  const request = requestFromPage('sampleTextures', POINT);

  markPageUnavailable();

  await expect(request).rejects.toThrow(UNAVAILABLE_ERROR);
});

test('a request to an unavailable page is rejected', async () => {
  connectSilentPage();
  markPageUnavailable();

  await expect(requestFromPage('sampleTextures', POINT)).rejects.toThrow(UNAVAILABLE_ERROR);
});

test('requests are delivered again after a new page connects', async () => {
  markPageUnavailable();

  connectReplyingPage();

  await expect(requestFromPage('sampleTextures', POINT)).resolves.toBeNull();
});

test('a pending request is rejected when its page disconnects', async () => {
  jest.useFakeTimers();
  connectSilentPage();
  const request = requestFromPage('sampleTextures', POINT);

  disconnectPage();
  jest.runAllTimers();

  await expect(request).rejects.toThrow('the page was closed');
});
